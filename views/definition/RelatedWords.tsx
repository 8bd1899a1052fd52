import {useState, type FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {TextButton} from '../../components/controls/TextButton';
import {ThemedText} from '../../components/ThemedText';
import type {Sentence} from '../../recognition/types';
import {useAppDispatch} from '../../store/hooks';
import {lookUpInSheet} from '../../store/thunks/sheet';
import {messages} from './messages';
import {RelatedWordChip} from './RelatedWordChip';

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
  const {formatMessage} = useIntl();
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
        {words.length > visibleCount && (
          <TextButton
            label={formatMessage(messages.showMore, {
              count: words.length - visibleCount,
            })}
            variant="smallButton"
            style={styles.showMore}
            onPress={() => setVisibleCount(words.length)}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  section: {gap: 8},
  chips: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8},
  showMore: {marginVertical: -3, paddingHorizontal: 6},
});
