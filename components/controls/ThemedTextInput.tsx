import type {FC} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {useColorScheme, useColorTokens} from '../../helpers/theme';
import {MAX_FONT_SCALE} from '../../helpers/typography';

export const ThemedTextInput: FC<TextInputProps> = ({style, ...inputProps}) => {
  const colorScheme = useColorScheme();
  const colors = useColorTokens();
  return (
    <TextInput
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      underlineColorAndroid="transparent"
      style={[styles.input, {color: colors.text}, style]}
      {...inputProps}
    />
  );
};

const styles = StyleSheet.create({
  input: {padding: 0},
});
