import {memo, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Path, Stop} from 'react-native-svg';
import {useColorTokens} from '../../helpers/theme';
import type {Rect, Size} from '../../recognition/types';

const CORNER_RADIUS = 18;
const BRACKET_LENGTH = 34;
// The brackets lie on the scrim, because white ones would vanish on white paper.
const BRACKET_OUTSET = 4;

interface Props {
  viewSize: Size;
  guideRect: Rect;
  isScanning: boolean;
}

/** The four corners as SVG path data, clockwise, each starting with a bare coordinate pair. */
const createCornerPaths = (
  {x: left, y: top, width, height}: Rect,
  radius: number,
) => {
  const right = left + width;
  const bottom = top + height;
  const createArc = (x: number, y: number) =>
    `A${radius} ${radius} 0 0 1 ${x} ${y}`;
  return [
    `${left} ${top + BRACKET_LENGTH} V${top + radius} ${createArc(left + radius, top)} H${left + BRACKET_LENGTH}`,
    `${right - BRACKET_LENGTH} ${top} H${right - radius} ${createArc(right, top + radius)} V${top + BRACKET_LENGTH}`,
    `${right} ${bottom - BRACKET_LENGTH} V${bottom - radius} ${createArc(right - radius, bottom)} H${right - BRACKET_LENGTH}`,
    `${left + BRACKET_LENGTH} ${bottom} H${left + radius} ${createArc(left, bottom - radius)} V${bottom - BRACKET_LENGTH}`,
  ];
};

/** Dims everything outside `guideRect` and marks its corners. */
export const FramingGuide = memo<Props>(({viewSize, guideRect, isScanning}) => {
  const colors = useColorTokens();
  const gradientId = useId();
  const cornerPaths = createCornerPaths(guideRect, CORNER_RADIUS);
  const bracketPaths = createCornerPaths(
    {
      x: guideRect.x - BRACKET_OUTSET,
      y: guideRect.y - BRACKET_OUTSET,
      width: guideRect.width + 2 * BRACKET_OUTSET,
      height: guideRect.height + 2 * BRACKET_OUTSET,
    },
    CORNER_RADIUS + BRACKET_OUTSET,
  );
  const viewPath = `M0 0 H${viewSize.width} V${viewSize.height} H0 Z`;
  return (
    <View aria-hidden style={styles.overlay}>
      <Svg width={viewSize.width} height={viewSize.height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.scrim} stopOpacity={0.85} />
            <Stop offset={0.18} stopColor={colors.scrim} stopOpacity={0.58} />
            <Stop offset={0.55} stopColor={colors.scrim} stopOpacity={0.58} />
            <Stop offset={0.8} stopColor={colors.scrim} stopOpacity={0.88} />
            <Stop offset={1} stopColor={colors.scrim} stopOpacity={0.94} />
          </LinearGradient>
        </Defs>
        <Path
          d={`${viewPath} M${cornerPaths.join(' L')} Z`}
          fill={`url(#${gradientId})`}
          fillRule="evenodd"
        />
        <Path
          d={`M${bracketPaths.join(' M')}`}
          fill="none"
          stroke={isScanning ? colors.highlight : colors.thumb}
          strokeWidth={3.5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  overlay: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
});
