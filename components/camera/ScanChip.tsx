import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {applyOpacity, type ColorTokens} from '../../helpers/colors';
import {MIN_TARGET_SIZE, RADII} from '../../helpers/layout';
import {useThemedStyles} from '../../helpers/theme';
import {FONTS} from '../../helpers/typography';
import {Touchable} from '../controls/Touchable';
import {ThemedText} from '../ThemedText';
import {messages} from './messages';

interface Props extends Pick<ViewProps, 'onLayout'> {
  word: string;
  isRare: boolean;
  isSelected: boolean;
  onPress(): void;
}

export const ScanChip: FC<Props> = ({
  word,
  isRare,
  isSelected,
  onLayout,
  onPress,
}) => {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable
      aria-label={isRare ? formatMessage(messages.rareWord, {word}) : word}
      aria-selected={isSelected}
      style={[styles.outline, isSelected && styles.selectedOutline]}
      onLayout={onLayout}
      onPress={onPress}>
      <View style={[styles.chip, isRare && styles.rareChip]}>
        <ThemedText variant="chip" style={isRare && styles.rareWord}>
          {word}
        </ThemedText>
      </View>
    </Touchable>
  );
};

const createStyles = (colors: ColorTokens) =>
  StyleSheet.create({
    outline: {
      padding: 2,
      borderWidth: 2,
      borderRadius: RADII.capsule,
      borderColor: 'transparent',
    },
    selectedOutline: {borderColor: colors.text},
    // Tinted without blur: 40 blur views over the live camera would be costly.
    chip: {
      borderWidth: 1,
      borderColor: colors.glassBorder,
      backgroundColor: applyOpacity(colors.glass, 0.96),
      justifyContent: 'center',
      minHeight: MIN_TARGET_SIZE,
      paddingHorizontal: 16,
      borderRadius: RADII.capsule,
    },
    rareChip: {
      borderColor: colors.highlight,
      backgroundColor: colors.highlight,
    },
    rareWord: {fontFamily: FONTS.serifSemiBold, color: colors.onHighlight},
  });
