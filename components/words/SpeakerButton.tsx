import {useState, type FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useTimeout} from '../../helpers/useTimeout';
import {selectHasVoice} from '../../store/device';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {speakText} from '../../store/thunks/feedback';
import {IconButton} from '../controls/IconButton';
import {messages} from './messages';
import {NoVoiceTooltip, type TooltipPlacement} from './NoVoiceTooltip';

const TOOLTIP_TIMEOUT_MS = 3000;

const VARIANTS = {
  primary: {glyph: {filled: 'sound'}, color: 'onAccent', background: 'accent'},
  secondary: {
    glyph: {filled: 'sound'},
    color: 'accent',
    background: 'accentSoft',
  },
  plain: {glyph: 'sound', color: 'accent'},
} as const;

interface Props {
  word: string;
  variant: keyof typeof VARIANTS;
  tooltipPlacement?: TooltipPlacement;
}

export const SpeakerButton: FC<Props> = ({
  word,
  variant,
  tooltipPlacement = 'left',
}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const hasVoice = useAppSelector(selectHasVoice);
  const [isTooltipVisible, setIsTooltipVisible] = useState(false);

  useTimeout(isTooltipVisible, TOOLTIP_TIMEOUT_MS, () =>
    setIsTooltipVisible(false),
  );

  return (
    <View style={styles.container}>
      <IconButton
        {...VARIANTS[variant]}
        label={formatMessage(messages.speak, {word})}
        aria-disabled={!hasVoice}
        onPress={() =>
          hasVoice ? dispatch(speakText(word)) : setIsTooltipVisible(true)
        }
      />
      {isTooltipVisible && <NoVoiceTooltip placement={tooltipPlacement} />}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {alignItems: 'center', justifyContent: 'center'},
});
