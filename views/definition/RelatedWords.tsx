import {useState, type FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {ThemedText} from '../../components/ThemedText';
import type {Sentence} from '../../recognition/types';
import {useAppDispatch} from '../../store/hooks';
import {lookUpInSheet} from '../../store/thunks/sheet';
import {RelatedWordChip} from './RelatedWordChip';
import {ShowMoreButton} from './ShowMoreButton';

const COLLAPSED_WORD_COUNT = 8;

interface Props {
  title: string;
  words: string[];
  isOutlined?: boolean;
  /** Carried over to the page of the chosen word. */
  sentence?: Sentence | null;
}

export const RelatedWords: FC<Props> = ({
  title,
  words,
  isOutlined = false,
  sentence,
}) => {
  const dispatch = useAppDispatch();
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_WORD_COUNT);

  if (words.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <ThemedText role="heading" variant="label" color="textSecondary">
        {title}
      </ThemedText>
      <View style={styles.chips}>
        {words.slice(0, visibleCount).map(word => (
          <RelatedWordChip
            key={word}
            label={word}
            isOutlined={isOutlined}
            onPress={() => dispatch(lookUpInSheet(word, 'related', sentence))}
          />
        ))}
        <ShowMoreButton
          hiddenCount={words.length - visibleCount}
          style={styles.showMore}
          onPress={() => setVisibleCount(words.length)}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  section: {gap: 8},
  chips: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8},
  showMore: {marginVertical: -3, paddingHorizontal: 6},
});
