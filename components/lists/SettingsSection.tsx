import {Children, type FC, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {SectionTitle} from '../layout/SectionTitle';
import {ThemedText} from '../ThemedText';
import {CardRow} from './CardRow';

interface Props extends PropsWithChildren {
  title: string;
  footer?: string;
}

/** A titled card with one row for each child. */
export const SettingsSection: FC<Props> = ({title, footer, children}) => (
  <View>
    <SectionTitle title={title} />
    {Children.map(children, (child, index) => (
      <CardRow
        isFirst={index === 0}
        isLast={index === Children.count(children) - 1}>
        {child}
      </CardRow>
    ))}
    {footer !== undefined && (
      <ThemedText variant="caption" color="textSecondary" style={styles.footer}>
        {footer}
      </ThemedText>
    )}
  </View>
);

const styles = StyleSheet.create({
  footer: {paddingTop: 8, paddingHorizontal: 6},
});
