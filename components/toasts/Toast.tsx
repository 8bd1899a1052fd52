import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {MIN_TARGET_SIZE, RADII} from '../../helpers/layout';
import {ColorSchemeContext} from '../../helpers/theme';
import {MAX_COMPACT_FONT_SCALE} from '../../helpers/typography';
import {useAnnouncement} from '../../helpers/useAnnouncement';
import {Touchable} from '../controls/Touchable';
import {GlassSurface} from '../GlassSurface';
import {Icon, type IconGlyph} from '../Icon';
import {ThemedText} from '../ThemedText';

interface Props {
  text: string;
  glyph?: IconGlyph;
  action?: {label: string; onPress(): void};
}

export const Toast: FC<Props> = ({text, glyph, action}) => {
  useAnnouncement(text);
  return (
    <ColorSchemeContext value="dark">
      <GlassSurface material="toast" style={styles.toast}>
        {glyph && <Icon glyph={glyph} color="highlight" />}
        <ThemedText
          role="alert"
          variant="notice"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.text}>
          {text}
        </ThemedText>
        {action && (
          <Touchable
            hitSlop={12}
            style={styles.action}
            onPress={action.onPress}>
            <ThemedText
              variant="button"
              color="highlight"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {action.label}
            </ThemedText>
          </Touchable>
        )}
      </GlassSurface>
    </ColorSchemeContext>
  );
};

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 18,
    borderRadius: RADII.card,
  },
  text: {flex: 1, paddingVertical: 15},
  action: {minHeight: MIN_TARGET_SIZE, justifyContent: 'center'},
});
