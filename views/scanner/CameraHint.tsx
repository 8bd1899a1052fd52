import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {GlassSurface} from '../../components/GlassSurface';
import {ThemedText} from '../../components/ThemedText';
import {RADII, SCREEN_MARGIN} from '../../helpers/layout';
import {MAX_CONTROL_FONT_SCALE} from '../../helpers/typography';

interface Props {
  text: string;
}

export const CameraHint: FC<Props> = ({text}) => (
  <GlassSurface style={styles.hint}>
    <ThemedText
      variant="caption"
      isCentered
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
      {text}
    </ThemedText>
  </GlassSurface>
);

const styles = StyleSheet.create({
  hint: {
    alignSelf: 'center',
    marginVertical: 8,
    marginHorizontal: SCREEN_MARGIN,
    paddingVertical: 7,
    paddingHorizontal: 14,
    borderRadius: RADII.card,
    pointerEvents: 'none',
  },
});
