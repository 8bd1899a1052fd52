import type {FC} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import type {ColorName} from '../helpers/colors';
import {useColorTokens} from '../helpers/theme';
import {
  getMaxFontScale,
  TEXT_STYLES,
  type TextVariant,
} from '../helpers/typography';

interface Props extends TextProps {
  variant: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export const ThemedText: FC<Props> = ({
  variant,
  color = 'text',
  isCentered,
  style,
  ...textProps
}) => {
  const colors = useColorTokens();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        TEXT_STYLES[variant],
        {color: colors[color]},
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  centered: {textAlign: 'center'},
});
