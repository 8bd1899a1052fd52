import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {useAppDispatch} from '../../store/hooks';
import {
  dismissToast,
  isPersistentToast,
  type ToastKind,
} from '../../store/toast';
import type {IconGlyph} from '../Icon';
import {messages} from './messages';
import {Toast} from './Toast';

const TOAST_GLYPHS: Record<ToastKind, IconGlyph> = {
  noWords: 'bulb',
  scanFailed: 'exclamation-circle',
  speechFailed: 'exclamation-circle',
  exportFailed: 'exclamation-circle',
  purchaseFailed: 'exclamation-circle',
  purchaseCancelled: 'info-circle',
  purchaseRestored: 'check-circle',
  nothingToRestore: 'info-circle',
  storeUnreachable: 'exclamation-circle',
  writeFailed: 'warning',
  dataCorrupt: 'warning',
};

interface Props {
  kind: ToastKind;
}

export const StatusToast: FC<Props> = ({kind}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const dismissAction = {
    label: formatMessage(messages.dismiss),
    onPress: () => dispatch(dismissToast()),
  };
  return (
    <Toast
      text={formatMessage(messages[kind])}
      glyph={TOAST_GLYPHS[kind]}
      action={isPersistentToast(kind) ? dismissAction : undefined}
    />
  );
};
