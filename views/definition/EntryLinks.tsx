import type {FC} from 'react';
import {View} from 'react-native';
import {CardRow} from '../../components/lists/CardRow';
import {findPhrases} from '../../recognition/findPhrases';
import type {Sentence} from '../../recognition/types';
import {useServices} from '../../services/ServicesContext';
import {useAppDispatch} from '../../store/hooks';
import {lookUpInSheet} from '../../store/thunks/sheet';
import {EntryLink} from './EntryLink';

interface Props {
  words: string[];
  /** Each dictionary phrase around the sentence's word becomes a link too. */
  sentence: Sentence | null;
  currentHeadword?: string;
}

export const EntryLinks: FC<Props> = ({words, sentence, currentHeadword}) => {
  const dispatch = useAppDispatch();
  const {dictionary} = useServices();
  const phrases = sentence === null ? [] : findPhrases(sentence, dictionary);
  const linkedWords = [...new Set([...phrases, ...words])].filter(
    word => word !== currentHeadword,
  );

  if (linkedWords.length === 0) {
    return null;
  }
  return (
    <View>
      {linkedWords.map((word, index) => (
        <CardRow
          key={word}
          isFirst={index === 0}
          isLast={index === linkedWords.length - 1}>
          <EntryLink
            word={word}
            onPress={() => dispatch(lookUpInSheet(word, 'related', sentence))}
          />
        </CardRow>
      ))}
    </View>
  );
};
