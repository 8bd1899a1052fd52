import type {FC, PropsWithChildren} from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type PressableProps,
} from 'react-native';
import {Touchable} from '../controls/Touchable';
import {Icon, type IconGlyph} from '../Icon';
import {ThemedText} from '../ThemedText';

// `children` wraps onto its own line if the label column would be narrower than this.
const MIN_TEXT_WIDTH = 94;

interface Props
  extends
    PropsWithChildren,
    Pick<
      PressableProps,
      'role' | 'disabled' | 'aria-checked' | 'aria-expanded'
    > {
  label: string;
  description?: string;
  glyph?: IconGlyph;
  isDestructive?: boolean;
  onPress?(): void;
}

const getRowColors = (isDisabled: boolean, isDestructive: boolean) => {
  if (isDisabled) {
    return {icon: 'textSecondary', label: 'textSecondary'} as const;
  }
  return isDestructive
    ? ({icon: 'danger', label: 'danger'} as const)
    : ({icon: 'accent', label: 'text'} as const);
};

/** `children` is the value or control at the end of the row. */
export const SettingsRow: FC<Props> = ({
  label,
  description,
  glyph,
  isDestructive = false,
  children,
  ...touchableProps
}) => {
  const {fontScale} = useWindowDimensions();
  const rowColors = getRowColors(
    touchableProps.disabled === true,
    isDestructive,
  );
  const content = (
    <>
      {glyph && <Icon glyph={glyph} color={rowColors.icon} />}
      <View style={styles.content}>
        <View style={[styles.texts, {flexBasis: MIN_TEXT_WIDTH * fontScale}]}>
          <ThemedText variant="body" color={rowColors.label}>
            {label}
          </ThemedText>
          {description !== undefined && (
            <ThemedText variant="caption" color="textSecondary">
              {description}
            </ThemedText>
          )}
        </View>
        {children}
      </View>
    </>
  );
  return touchableProps.onPress ? (
    <Touchable style={styles.row} {...touchableProps}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingVertical: 10,
    paddingHorizontal: 18,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
  },
  texts: {flexGrow: 1, flexShrink: 1},
});
