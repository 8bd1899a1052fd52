import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {formatMultiplier} from '../../helpers/formatMultiplier';
import {MAX_CONTROL_FONT_SCALE} from '../../helpers/typography';
import {ThemedText} from '../ThemedText';
import {CameraButton} from './CameraButton';
import {messages} from './messages';

interface Props {
  zoom: number;
  onPress(): void;
}

export const ZoomButton: FC<Props> = ({zoom, onPress}) => {
  const {formatMessage} = useIntl();
  const factor = formatMultiplier(zoom);
  return (
    <CameraButton
      label={formatMessage(messages.zoom, {factor})}
      onPress={onPress}>
      <ThemedText
        variant="smallButton"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {factor}
      </ThemedText>
    </CameraButton>
  );
};
