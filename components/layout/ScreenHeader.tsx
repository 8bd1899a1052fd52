import type {FC, PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {SCREEN_MARGIN} from '../../helpers/layout';
import {ThemedText} from '../ThemedText';

interface Props extends PropsWithChildren {
  title: string;
  subtitle?: string;
}

/** `children` is the control beside the title. */
export const ScreenHeader: FC<Props> = ({title, subtitle, children}) => (
  <View style={styles.header}>
    <View style={styles.titles}>
      <ThemedText role="heading" variant="title">
        {title}
      </ThemedText>
      {subtitle !== undefined && (
        <ThemedText variant="caption" color="textSecondary">
          {subtitle}
        </ThemedText>
      )}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingTop: 12,
    paddingBottom: 6,
    paddingHorizontal: SCREEN_MARGIN,
  },
  titles: {flex: 1, paddingVertical: 1, paddingLeft: 4},
});
