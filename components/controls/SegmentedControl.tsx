import {StyleSheet, useWindowDimensions, type TextStyle} from 'react-native';
import UiSegmentedControl from 'react-native-ui-lib/segmentedControl';
import type {ColorTokens} from '../../helpers/colors';
import {MIN_TARGET_SIZE, RADII} from '../../helpers/layout';
import {useColorTokens, useThemedStyles} from '../../helpers/theme';
import {MAX_CONTROL_FONT_SCALE, TEXT_STYLES} from '../../helpers/typography';
import {Adjustable} from './Adjustable';

interface Props<Value> {
  label: string;
  options: {value: Value; label: string}[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** ui-lib's labels take no `maxFontSizeMultiplier`, so the style cancels the excess scale. */
const createLabelStyle = (fontScale: number): TextStyle => {
  const {fontFamily, fontSize, lineHeight} = TEXT_STYLES.smallButton;
  const correction = Math.min(1, MAX_CONTROL_FONT_SCALE / fontScale);
  return {
    fontFamily,
    fontWeight: 'normal',
    fontSize: fontSize * correction,
    lineHeight: lineHeight * correction,
  };
};

export const SegmentedControl = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) => {
  const colors = useColorTokens();
  const styles = useThemedStyles(createStyles);
  const {fontScale} = useWindowDimensions();
  const selectedIndex = options.findIndex(option => option.value === value);

  const selectIndex = (index: number) => {
    if (index in options) {
      onChange(options[index].value);
    }
  };

  // ui-lib's segments expose no selected state to screen readers.
  return (
    <Adjustable
      label={label}
      valueText={options[selectedIndex].label}
      onAdjust={direction => selectIndex(selectedIndex + direction)}>
      <UiSegmentedControl
        segments={options}
        initialIndex={selectedIndex}
        borderRadius={RADII.field}
        backgroundColor={colors.fill}
        activeBackgroundColor={colors.selectedSegment}
        activeColor={colors.text}
        inactiveColor={colors.textSecondary}
        outlineColor={colors.fill}
        outlineWidth={3}
        style={styles.track}
        segmentsStyle={styles.segment}
        segmentLabelStyle={createLabelStyle(fontScale)}
        onChangeIndex={selectIndex}
      />
    </Adjustable>
  );
};

const createStyles = (colors: ColorTokens) =>
  StyleSheet.create({
    track: {borderColor: colors.fill},
    segment: {
      minHeight: MIN_TARGET_SIZE,
      marginVertical: -1,
      paddingHorizontal: 14,
    },
  });
