import Slider from '@react-native-community/slider';
import {useState, type FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {SettingsRow} from '../../components/lists/SettingsRow';
import {SettingsSection} from '../../components/lists/SettingsSection';
import {ThemedText} from '../../components/ThemedText';
import {formatMultiplier} from '../../helpers/formatMultiplier';
import {MIN_TARGET_SIZE} from '../../helpers/layout';
import {useColorTokens} from '../../helpers/theme';
import {MAX_CONTROL_FONT_SCALE} from '../../helpers/typography';
import {selectHasVoice} from '../../store/device';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  MAX_SPEECH_RATE,
  MIN_SPEECH_RATE,
  selectSettings,
  setSpeechRate,
} from '../../store/settings';
import {speakText} from '../../store/thunks/feedback';
import {messages} from './messages';

const LimitLabel: FC<{rate: number}> = ({rate}) => (
  <ThemedText
    aria-hidden
    variant="caption"
    color="textSecondary"
    maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
    {formatMultiplier(rate)}
  </ThemedText>
);

export const SpeechSection: FC = () => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const colors = useColorTokens();
  const hasVoice = useAppSelector(selectHasVoice);
  const speechRate = useAppSelector(state => selectSettings(state).speechRate);
  // The slider is uncontrolled: updating `value` during a drag makes its thumb jump.
  const [initialRate] = useState(speechRate);
  const label = formatMessage(messages.speechRate);

  const speakSample = (rate: number) => {
    dispatch(setSpeechRate(rate));
    if (hasVoice) {
      dispatch(speakText(formatMessage(messages.speechSample)));
    }
  };

  return (
    <SettingsSection
      title={formatMessage(messages.speechTitle)}
      footer={hasVoice ? undefined : formatMessage(messages.noVoice)}>
      <View>
        <SettingsRow glyph="sound" label={label}>
          <ThemedText variant="body" color="textSecondary">
            {formatMultiplier(speechRate)}
          </ThemedText>
        </SettingsRow>
        <View style={styles.sliderRow}>
          <LimitLabel rate={MIN_SPEECH_RATE} />
          <Slider
            accessibilityLabel={label}
            accessibilityValue={{text: formatMultiplier(speechRate)}}
            value={initialRate}
            minimumValue={MIN_SPEECH_RATE}
            maximumValue={MAX_SPEECH_RATE}
            step={0.1}
            tapToSeek
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={colors.separator}
            thumbTintColor={colors.accent}
            style={styles.slider}
            onValueChange={rate => dispatch(setSpeechRate(rate))}
            onSlidingComplete={speakSample}
          />
          <LimitLabel rate={MAX_SPEECH_RATE} />
        </View>
      </View>
    </SettingsSection>
  );
};

const styles = StyleSheet.create({
  sliderRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginTop: -8,
    paddingBottom: 6,
    paddingHorizontal: 18,
  },
  slider: {flex: 1, height: MIN_TARGET_SIZE},
});
