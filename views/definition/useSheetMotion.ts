import {useEffect} from 'react';
import {useWindowDimensions, type LayoutChangeEvent} from 'react-native';
import {Gesture} from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {SHEET_EXIT_DURATION_MS} from '../../store/sheet';

const SPRING_CONFIG = {
  mass: 1,
  stiffness: 420,
  damping: 38,
  overshootClamping: true,
};
const CLOSE_HEIGHT_FRACTION = 0.3;
const VELOCITY_PROJECTION_SECONDS = 0.15;

export const useSheetMotion = (isClosing: boolean, onClose: () => void) => {
  const sheetHeight = useSharedValue(useWindowDimensions().height);
  // The fraction of the sheet that is below the screen's edge.
  const hiddenFraction = useSharedValue(1);

  useEffect(() => {
    hiddenFraction.set(
      isClosing
        ? withTiming(1, {duration: SHEET_EXIT_DURATION_MS})
        : withSpring(0, SPRING_CONFIG),
    );
  }, [isClosing, hiddenFraction]);

  const createDragGesture = () =>
    Gesture.Pan()
      .withTestId('drag-sheet')
      .enabled(!isClosing)
      .activeOffsetY([-8, 8])
      .onChange(({translationY}) => {
        hiddenFraction.set(Math.max(0, translationY / sheetHeight.get()));
      })
      .onEnd(({translationY, velocityY}) => {
        const projectedOffset =
          translationY + velocityY * VELOCITY_PROJECTION_SECONDS;
        if (projectedOffset > sheetHeight.get() * CLOSE_HEIGHT_FRACTION) {
          scheduleOnRN(onClose);
        } else {
          hiddenFraction.set(withSpring(0, SPRING_CONFIG));
        }
      });

  return {
    createDragGesture,
    backdropStyle: useAnimatedStyle(() => ({
      opacity: 1 - hiddenFraction.get(),
    })),
    sheetStyle: useAnimatedStyle(() => ({
      transform: [{translateY: hiddenFraction.get() * sheetHeight.get()}],
    })),
    measureSheet: (event: LayoutChangeEvent) =>
      sheetHeight.set(event.nativeEvent.layout.height),
  };
};
