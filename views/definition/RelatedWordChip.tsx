import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import UiChip from 'react-native-ui-lib/chip';
import {ThemedText} from '../../components/ThemedText';
import type {ColorTokens} from '../../helpers/colors';
import {MIN_TARGET_SIZE, PRESSED_OPACITY} from '../../helpers/layout';
import {useThemedStyles} from '../../helpers/theme';

const CHIP_HEIGHT = 38;

interface Props {
  label: string;
  isOutlined: boolean;
  onPress(): void;
}

export const RelatedWordChip: FC<Props> = ({label, isOutlined, onPress}) => {
  const styles = useThemedStyles(createStyles);
  return (
    <UiChip
      size={CHIP_HEIGHT}
      hitSlop={(MIN_TARGET_SIZE - CHIP_HEIGHT) / 2}
      activeOpacity={PRESSED_OPACITY}
      containerStyle={[
        styles.chip,
        isOutlined ? styles.outlined : styles.filled,
      ]}
      leftElement={
        <ThemedText
          variant="chip"
          color={isOutlined ? 'text' : 'accent'}
          style={styles.label}>
          {label}
        </ThemedText>
      }
      onPress={onPress}
    />
  );
};

const createStyles = (colors: ColorTokens) =>
  StyleSheet.create({
    chip: {maxWidth: '100%', paddingHorizontal: 15},
    filled: {borderWidth: 0, backgroundColor: colors.accentSoft},
    outlined: {borderColor: colors.outline},
    label: {flexShrink: 1, fontSize: 17},
  });
