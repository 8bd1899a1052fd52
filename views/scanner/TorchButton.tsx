import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {CameraButton} from '../../components/camera/CameraButton';
import {Icon} from '../../components/Icon';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectIsTorchOn, toggleTorch} from '../../store/scanner';
import {messages} from './messages';

export const TorchButton: FC = () => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const isOn = useAppSelector(selectIsTorchOn);
  return (
    <CameraButton
      role="switch"
      aria-checked={isOn}
      label={formatMessage(messages.flashlight)}
      onPress={() => dispatch(toggleTorch())}>
      <Icon
        glyph={isOn ? {filled: 'thunderbolt'} : 'thunderbolt'}
        size={24}
        color={isOn ? 'onHighlight' : 'text'}
      />
    </CameraButton>
  );
};
