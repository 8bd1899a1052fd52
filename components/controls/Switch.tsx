import type {FC} from 'react';
import UiSwitch from 'react-native-ui-lib/switch';
import {useColorTokens} from '../../helpers/theme';

interface Props {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export const Switch: FC<Props> = ({label, isOn, onChange}) => {
  const colors = useColorTokens();
  return (
    <UiSwitch
      aria-label={label}
      aria-checked={isOn}
      value={isOn}
      width={51}
      height={31}
      thumbSize={27}
      thumbColor={colors.thumb}
      onColor={colors.accent}
      offColor={colors.outline}
      onValueChange={onChange}
    />
  );
};
