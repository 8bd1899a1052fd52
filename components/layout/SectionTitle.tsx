import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {ThemedText} from '../ThemedText';

interface Props {
  title: string;
}

export const SectionTitle: FC<Props> = ({title}) => (
  <ThemedText
    role="heading"
    variant="label"
    color="textSecondary"
    style={styles.title}>
    {title}
  </ThemedText>
);

const styles = StyleSheet.create({
  title: {paddingTop: 16, paddingBottom: 8, paddingHorizontal: 6},
});
