import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View, type TextInputProps} from 'react-native';
import type {ColorTokens} from '../../helpers/colors';
import {MIN_TARGET_SIZE, RADII} from '../../helpers/layout';
import {useThemedStyles} from '../../helpers/theme';
import {TEXT_STYLES} from '../../helpers/typography';
import {Icon} from '../Icon';
import {commonMessages} from '../messages';
import {ThemedTextInput} from './ThemedTextInput';
import {Touchable} from './Touchable';

const MAX_QUERY_LENGTH = 100;

interface Props extends Pick<
  TextInputProps,
  'placeholder' | 'autoFocus' | 'onSubmitEditing'
> {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export const SearchField: FC<Props> = ({
  label,
  value,
  onChangeText,
  ...inputProps
}) => {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.field}>
      <Icon glyph="search" size={20} color="textSecondary" />
      <ThemedTextInput
        role="searchbox"
        aria-label={label}
        value={value}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        onChangeText={onChangeText}
        {...inputProps}
      />
      {value !== '' && (
        <Touchable
          aria-label={formatMessage(commonMessages.clearText)}
          style={styles.clearButton}
          onPress={() => onChangeText('')}>
          <Icon
            glyph={{filled: 'close-circle'}}
            size={18}
            color="textSecondary"
          />
        </Touchable>
      )}
    </View>
  );
};

const createStyles = (colors: ColorTokens) =>
  StyleSheet.create({
    field: {
      flexGrow: 1,
      flexBasis: 130,
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: 12,
      borderRadius: RADII.field,
      backgroundColor: colors.fill,
    },
    // A line height would push single-line text off center on iOS.
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: MIN_TARGET_SIZE,
      paddingLeft: 8,
      fontFamily: TEXT_STYLES.body.fontFamily,
      fontSize: TEXT_STYLES.body.fontSize,
    },
    clearButton: {
      width: MIN_TARGET_SIZE,
      height: MIN_TARGET_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
    },
  });
