import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {SegmentedControl} from '../../components/controls/SegmentedControl';
import {SettingsSection} from '../../components/lists/SettingsSection';
import {SwitchRow} from '../../components/lists/SwitchRow';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  selectSettings,
  THEME_SETTINGS,
  updateSettings,
} from '../../store/settings';
import {triggerHaptic} from '../../store/thunks/feedback';
import {messages} from './messages';

export const AppearanceSection: FC = () => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const theme = useAppSelector(state => selectSettings(state).theme);
  const haptics = useAppSelector(state => selectSettings(state).haptics);

  const setHaptics = (isOn: boolean) => {
    dispatch(updateSettings({haptics: isOn}));
    dispatch(triggerHaptic());
  };

  return (
    <SettingsSection title={formatMessage(messages.appearanceTitle)}>
      <View style={styles.themeControl}>
        <SegmentedControl
          label={formatMessage(messages.theme)}
          options={THEME_SETTINGS.map(value => ({
            value,
            label: formatMessage(messages[value]),
          }))}
          value={theme}
          onChange={value => dispatch(updateSettings({theme: value}))}
        />
      </View>
      <SwitchRow
        glyph="shake"
        label={formatMessage(messages.haptics)}
        isOn={haptics}
        onChange={setHaptics}
      />
    </SettingsSection>
  );
};

const styles = StyleSheet.create({
  themeControl: {padding: 12},
});
