import {useId, type FC} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useColorTokens} from '../../helpers/theme';

interface Props {
  height: number;
}

/** Fades scrolling content out before it reaches the home indicator. */
export const BottomFade: FC<Props> = ({height}) => {
  const {background} = useColorTokens();
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.fade, {height}]}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={background} stopOpacity={0} />
            <Stop offset={0.65} stopColor={background} stopOpacity={0.9} />
            <Stop offset={1} stopColor={background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'none',
  },
});
