import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import UiSwitch from 'react-native-ui-lib/switch';
import {useColorTokens} from '../../helpers/theme';
import type {IconGlyph} from '../Icon';
import {SettingsRow} from './SettingsRow';

interface Props {
  label: string;
  glyph: IconGlyph;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the control; the switch only draws its state. */
export const SwitchRow: FC<Props> = ({label, glyph, isOn, onChange}) => {
  const colors = useColorTokens();
  return (
    <SettingsRow
      role="switch"
      aria-checked={isOn}
      glyph={glyph}
      label={label}
      onPress={() => onChange(!isOn)}>
      <View aria-hidden style={styles.indicator}>
        <UiSwitch
          value={isOn}
          width={51}
          height={31}
          thumbSize={27}
          thumbColor={colors.thumb}
          onColor={colors.accent}
          offColor={colors.outline}
        />
      </View>
    </SettingsRow>
  );
};

const styles = StyleSheet.create({
  indicator: {pointerEvents: 'box-only'},
});
