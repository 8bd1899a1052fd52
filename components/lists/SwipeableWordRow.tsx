import {useLayoutEffect, useRef, useState, type FC} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type {ColorTokens} from '../../helpers/colors';
import {useThemedStyles} from '../../helpers/theme';
import {MAX_CONTROL_FONT_SCALE} from '../../helpers/typography';
import {Icon} from '../Icon';
import {ThemedText} from '../ThemedText';
import {WordRow, type WordRowProps} from './WordRow';

const REMOVE_DISTANCE = 110;
const COLLAPSE_DURATION_MS = 220;

interface Props extends WordRowProps {
  itemId: string;
  removeLabel: string;
  onRemove(): void;
}

export const SwipeableWordRow: FC<Props> = ({
  itemId,
  removeLabel,
  onRemove,
  ...rowProps
}) => {
  const styles = useThemedStyles(createStyles);
  const swipeableRef = useRef<SwipeableMethods>(null);
  const rowHeightRef = useRef(0);
  const [removalCount, setRemovalCount] = useState(0);
  const collapsedHeight = useSharedValue(0);
  const collapseStyle = useAnimatedStyle(() => ({
    marginBottom: -collapsedHeight.get(),
  }));

  // A removal does not unmount this component: the list recycles it for another item, or a
  // hidden tab keeps it for the same item, which Undo can restore.
  useLayoutEffect(() => {
    swipeableRef.current?.reset();
    collapsedHeight.set(0);
  }, [itemId, removalCount, collapsedHeight]);

  const collapseAndRemove = () => {
    // The keyboard would cover the Undo toast.
    Keyboard.dismiss();
    collapsedHeight.set(
      withTiming(rowHeightRef.current, {duration: COLLAPSE_DURATION_MS}),
    );
    setTimeout(() => {
      onRemove();
      setRemovalCount(count => count + 1);
    }, COLLAPSE_DURATION_MS);
  };

  const renderRemoveAction = () => (
    <View aria-hidden style={styles.actionBackground}>
      <View style={styles.action}>
        <Icon glyph="delete" color="onDanger" />
        <ThemedText
          variant="label"
          color="onDanger"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {removeLabel}
        </ThemedText>
      </View>
    </View>
  );

  return (
    <Animated.View
      style={collapseStyle}
      onLayout={({nativeEvent}) => {
        rowHeightRef.current = nativeEvent.layout.height;
      }}>
      <Swipeable
        ref={swipeableRef}
        rightThreshold={REMOVE_DISTANCE}
        childrenContainerStyle={styles.row}
        renderRightActions={renderRemoveAction}
        onSwipeableWillOpen={collapseAndRemove}>
        <WordRow
          {...rowProps}
          accessibilityActions={[{name: 'remove', label: removeLabel}]}
          onAccessibilityAction={onRemove}
        />
      </Swipeable>
    </Animated.View>
  );
};

const createStyles = (colors: ColorTokens) =>
  StyleSheet.create({
    row: {backgroundColor: colors.surface},
    actionBackground: {
      flex: 1,
      alignItems: 'flex-end',
      justifyContent: 'center',
      backgroundColor: colors.danger,
    },
    action: {alignItems: 'center', gap: 2, width: 88},
  });
