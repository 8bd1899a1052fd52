import type {FC} from 'react';
import {View, type ViewProps} from 'react-native';

const ADJUST_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface Props extends Pick<ViewProps, 'style' | 'children'> {
  label: string;
  valueText: string;
  onAdjust(direction: 1 | -1): void;
}

/** Presents `children` to screen readers as one control that steps up and down. */
export const Adjustable: FC<Props> = ({
  label,
  valueText,
  onAdjust,
  ...viewProps
}) => (
  <View
    accessible
    accessibilityRole="adjustable"
    aria-label={label}
    aria-valuetext={valueText}
    accessibilityActions={ADJUST_ACTIONS}
    onAccessibilityAction={({nativeEvent}) =>
      onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1)
    }
    {...viewProps}
  />
);
