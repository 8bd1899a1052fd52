import type {FC} from 'react';
import {Screen} from '../../components/layout/Screen';
import {useAppDispatch} from '../../store/hooks';
import {closeModal} from '../../store/thunks/navigation';
import {ReviewCard} from './ReviewCard';
import {ReviewHeader} from './ReviewHeader';
import {ReviewSummary} from './ReviewSummary';
import {useReviewRound} from './useReviewRound';

export const Review: FC = () => {
  const dispatch = useAppDispatch();
  const {roundItems, answers, answerCard, startNextRound} = useReviewRound();
  const item = roundItems.at(answers.length);
  const closeReview = () => dispatch(closeModal('Review'));

  return (
    <Screen>
      <ReviewHeader
        answeredCount={answers.length}
        cardCount={roundItems.length}
        onClose={closeReview}
      />
      {item ? (
        <ReviewCard
          key={item.id}
          item={item}
          onAnswer={answer => answerCard(item, answer)}
        />
      ) : (
        <ReviewSummary
          answers={answers}
          onNextRound={startNextRound}
          onClose={closeReview}
        />
      )}
    </Screen>
  );
};
