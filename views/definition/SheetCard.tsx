import type {FC, PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {ThemedText} from '../../components/ThemedText';
import type {ColorTokens} from '../../helpers/colors';
import {RADII} from '../../helpers/layout';
import {useThemedStyles} from '../../helpers/theme';

interface Props extends PropsWithChildren {
  title: string;
  /** Appears at the end of the title's line. */
  accessory?: ReactNode;
  gap?: number;
}

export const SheetCard: FC<Props> = ({title, accessory, gap = 4, children}) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.card, {gap}]}>
      <View style={styles.titleRow}>
        <ThemedText variant="label" color="textSecondary" style={styles.title}>
          {title}
        </ThemedText>
        {accessory}
      </View>
      {children}
    </View>
  );
};

const createStyles = (colors: ColorTokens) =>
  StyleSheet.create({
    card: {
      paddingVertical: 13,
      paddingHorizontal: 16,
      borderRadius: RADII.card,
      backgroundColor: colors.surface,
    },
    titleRow: {flexDirection: 'row', alignItems: 'center', gap: 8},
    title: {flex: 1},
  });
