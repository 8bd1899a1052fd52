import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {ColorTokens} from '../../helpers/colors';
import {useThemedStyles} from '../../helpers/theme';
import {MAX_CONTROL_FONT_SCALE} from '../../helpers/typography';
import {useAnnouncement} from '../../helpers/useAnnouncement';
import {ThemedText} from '../ThemedText';
import {messages} from './messages';

// Clears the 48 pt speaker button and the arrow.
const ANCHOR_OFFSET = 58;

export type TooltipPlacement = 'left' | 'above';

interface Props {
  placement: TooltipPlacement;
}

/** Positions itself beside its parent, which must center its children. */
export const NoVoiceTooltip: FC<Props> = ({placement}) => {
  const text = useIntl().formatMessage(messages.noVoice);
  const styles = useThemedStyles(createStyles);
  useAnnouncement(text);
  return (
    <View style={[styles.tooltip, styles[placement]]}>
      <View style={styles.bubble}>
        <ThemedText
          role="tooltip"
          variant="label"
          color="background"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {text}
        </ThemedText>
      </View>
      <View style={styles.arrow} />
    </View>
  );
};

const createStyles = (colors: ColorTokens) =>
  StyleSheet.create({
    tooltip: {
      position: 'absolute',
      alignItems: 'center',
      width: 168,
      pointerEvents: 'none',
    },
    left: {right: ANCHOR_OFFSET, flexDirection: 'row'},
    above: {bottom: ANCHOR_OFFSET},
    bubble: {
      width: '100%',
      paddingVertical: 8,
      paddingHorizontal: 12,
      borderRadius: 12,
      backgroundColor: colors.text,
    },
    arrow: {
      width: 10,
      height: 10,
      margin: -5,
      transform: [{rotate: '45deg'}],
      backgroundColor: colors.text,
    },
  });
