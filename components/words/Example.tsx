import type {FC} from 'react';
import {ThemedText} from '../ThemedText';

interface Props {
  text: string;
  numberOfLines?: number;
}

export const Example: FC<Props> = ({text, numberOfLines}) => (
  <ThemedText
    variant="example"
    color="textSecondary"
    numberOfLines={numberOfLines}>
    “{text}”
  </ThemedText>
);
