import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {RADII} from '../../helpers/layout';
import {useColorTokens} from '../../helpers/theme';
import {MAX_CONTROL_FONT_SCALE} from '../../helpers/typography';
import {Touchable} from '../controls/Touchable';
import {Icon} from '../Icon';
import {ThemedText} from '../ThemedText';
import {messages} from './messages';

export const SCAN_BUTTON_HEIGHT = 64;

interface Props {
  isScanning: boolean;
  onPress(): void;
}

export const ScanButton: FC<Props> = ({isScanning, onPress}) => {
  const label = useIntl().formatMessage(messages.scan);
  const colors = useColorTokens();
  const backgroundColor = isScanning ? colors.textSecondary : colors.thumb;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isScanning}
      disabled={isScanning}
      style={[styles.button, {backgroundColor}]}
      onPress={onPress}>
      {isScanning ? (
        <ActivityIndicator color={colors.onHighlight} />
      ) : (
        <>
          <Icon glyph="scan" size={24} color="onHighlight" />
          <ThemedText
            variant="button"
            color="onHighlight"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={styles.label}>
            {label}
          </ThemedText>
        </>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    width: 152,
    height: SCAN_BUTTON_HEIGHT,
    borderRadius: RADII.capsule,
  },
  label: {fontSize: 18},
});
