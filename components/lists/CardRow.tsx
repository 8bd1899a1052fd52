import type {FC, PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorTokens} from '../../helpers/colors';
import {RADII} from '../../helpers/layout';
import {useThemedStyles} from '../../helpers/theme';

interface Props extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a rounded card. Rows draw the card themselves, so a list can virtualize them. */
export const CardRow: FC<Props> = ({isFirst, isLast, children}) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View
      style={[
        styles.row,
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
      ]}>
      {children}
      {!isLast && <View style={styles.separator} />}
    </View>
  );
};

const createStyles = (colors: ColorTokens) =>
  StyleSheet.create({
    row: {overflow: 'hidden', backgroundColor: colors.surface},
    firstRow: {
      borderTopLeftRadius: RADII.card,
      borderTopRightRadius: RADII.card,
    },
    lastRow: {
      borderBottomLeftRadius: RADII.card,
      borderBottomRightRadius: RADII.card,
    },
    separator: {
      position: 'absolute',
      right: 0,
      bottom: 0,
      height: 1,
      left: 18,
      backgroundColor: colors.separator,
    },
  });
