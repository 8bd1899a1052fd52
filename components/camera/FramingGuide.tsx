import {memo, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Path, Stop} from 'react-native-svg';
import {useColorTokens} from '../../helpers/theme';
import type {Rect, Size} from '../../recognition/types';

const CORNER_RADIUS = 20;
const BRACKET_LENGTH = 34;

interface Props {
  viewSize: Size;
  guideRect: Rect;
  isScanning: boolean;
}

const createArc = (x: number, y: number) =>
  `A${CORNER_RADIUS} ${CORNER_RADIUS} 0 0 1 ${x} ${y}`;

/** The four corners as SVG path data, clockwise, each starting with a bare coordinate pair. */
const createCornerPaths = ({x: left, y: top, width, height}: Rect) => {
  const right = left + width;
  const bottom = top + height;
  return [
    `${left} ${top + BRACKET_LENGTH} V${top + CORNER_RADIUS} ${createArc(left + CORNER_RADIUS, top)} H${left + BRACKET_LENGTH}`,
    `${right - BRACKET_LENGTH} ${top} H${right - CORNER_RADIUS} ${createArc(right, top + CORNER_RADIUS)} V${top + BRACKET_LENGTH}`,
    `${right} ${bottom - BRACKET_LENGTH} V${bottom - CORNER_RADIUS} ${createArc(right - CORNER_RADIUS, bottom)} H${right - BRACKET_LENGTH}`,
    `${left + BRACKET_LENGTH} ${bottom} H${left + CORNER_RADIUS} ${createArc(left, bottom - CORNER_RADIUS)} V${bottom - BRACKET_LENGTH}`,
  ];
};

/** Dims everything outside `guideRect` and marks its corners. */
export const FramingGuide = memo<Props>(({viewSize, guideRect, isScanning}) => {
  const colors = useColorTokens();
  const gradientId = useId();
  const cornerPaths = createCornerPaths(guideRect);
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
          d={`M${cornerPaths.join(' M')}`}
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
