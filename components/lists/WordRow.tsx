import type {FC, ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View, type AccessibilityProps} from 'react-native';
import type {ColorName} from '../../helpers/colors';
import {MAX_COMPACT_FONT_SCALE} from '../../helpers/typography';
import {Touchable} from '../controls/Touchable';
import {commonMessages} from '../messages';
import {ThemedText} from '../ThemedText';
import {Example} from '../words/Example';

export interface WordRowProps extends Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  word: string;
  /** Follows the word on its line. */
  annotation?: ReactNode;
  /** Null for a word without an entry. */
  description: string | null;
  descriptionColor?: ColorName;
  example?: string;
  /** A control at the end of the row. */
  accessory?: ReactNode;
  onPress(): void;
}

export const WordRow: FC<WordRowProps> = ({
  word,
  annotation,
  description,
  descriptionColor = 'textSecondary',
  example,
  accessory,
  ...touchableProps
}) => {
  const {formatMessage} = useIntl();
  return (
    <View style={styles.row}>
      <Touchable style={styles.content} {...touchableProps}>
        <View style={styles.titleLine}>
          <ThemedText
            variant="rowTitle"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.word}>
            {word}
          </ThemedText>
          {annotation}
        </View>
        <ThemedText
          variant="caption"
          color={descriptionColor}
          numberOfLines={2}>
          {description ?? formatMessage(commonMessages.noEntry)}
        </ThemedText>
        {example !== undefined && <Example text={example} numberOfLines={2} />}
      </Touchable>
      {accessory}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: 10},
  content: {
    flex: 1,
    gap: 1,
    paddingVertical: 13,
    paddingLeft: 18,
    paddingRight: 6,
  },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
  },
  word: {maxWidth: '100%'},
});
