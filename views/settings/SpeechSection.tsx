import Slider from '@react-native-community/slider';
import {useState, type FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Adjustable} from '../../components/controls/Adjustable';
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

const RATE_STEP = 0.1;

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
  // Kept apart from `speechRate`, because changing `value` during a drag makes the thumb jump.
  const [draggedRate, setDraggedRate] = useState<number | null>(null);
  const label = formatMessage(messages.speechRate);

  const commitRate = (rate: number) => {
    setDraggedRate(null);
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
            {formatMultiplier(draggedRate ?? speechRate)}
          </ThemedText>
        </SettingsRow>
        {/* VoiceOver cannot adjust the native slider. */}
        <Adjustable
          label={label}
          valueText={formatMultiplier(speechRate)}
          style={styles.sliderRow}
          onAdjust={direction =>
            commitRate(speechRate + direction * RATE_STEP)
          }>
          <LimitLabel rate={MIN_SPEECH_RATE} />
          <Slider
            testID="speech-rate-slider"
            value={speechRate}
            minimumValue={MIN_SPEECH_RATE}
            maximumValue={MAX_SPEECH_RATE}
            step={RATE_STEP}
            tapToSeek
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={colors.separator}
            thumbTintColor={colors.accent}
            style={styles.slider}
            onValueChange={setDraggedRate}
            onSlidingComplete={commitRate}
          />
          <LimitLabel rate={MAX_SPEECH_RATE} />
        </Adjustable>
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
