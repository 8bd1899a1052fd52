import type {FC} from 'react';
import {ActivityIndicator} from 'react-native';
import {useColorTokens} from '../../helpers/theme';

interface Props {
  label: string;
}

export const Spinner: FC<Props> = ({label}) => {
  const {accent} = useColorTokens();
  return <ActivityIndicator accessibilityLabel={label} color={accent} />;
};
