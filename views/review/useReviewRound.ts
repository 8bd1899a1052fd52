import {useState} from 'react';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {createReviewRound} from '../../store/reviewQueue';
import type {ReviewAnswer} from '../../store/reviewSchedule';
import {recordReviewAnswer} from '../../store/thunks/vocabulary';
import {selectVocabItems, type VocabItem} from '../../store/vocabulary';

export const useReviewRound = () => {
  const dispatch = useAppDispatch();
  const vocabItems = useAppSelector(selectVocabItems);
  const [roundItems, setRoundItems] = useState(() =>
    createReviewRound(vocabItems, new Date()),
  );
  const [answers, setAnswers] = useState<ReviewAnswer[]>([]);

  const answerCard = (item: VocabItem, answer: ReviewAnswer) => {
    dispatch(recordReviewAnswer(item, answer));
    setAnswers([...answers, answer]);
  };

  const startNextRound = () => {
    setRoundItems(createReviewRound(vocabItems, new Date()));
    setAnswers([]);
  };

  return {roundItems, answers, answerCard, startNextRound};
};
