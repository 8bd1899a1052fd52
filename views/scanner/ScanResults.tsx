import {memo} from 'react';
import {useIntl} from 'react-intl';
import {ChipStrip} from '../../components/camera/ChipStrip';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectIsScanning, selectScanResult} from '../../store/scanner';
import {openChip} from '../../store/thunks/scan';
import {selectToastKind} from '../../store/toast';
import {CameraHint} from './CameraHint';
import {messages} from './messages';

interface Props {
  width: number;
}

/** The latest scan's chips, or a hint. Memoized, because a pinch renders its parent on every frame. */
export const ScanResults = memo<Props>(({width}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const result = useAppSelector(selectScanResult);
  const isScanning = useAppSelector(selectIsScanning);
  const toastKind = useAppSelector(selectToastKind);

  if (result !== null) {
    return (
      <ChipStrip
        key={result.id}
        chips={result.chips}
        width={width}
        selectedWord={result.tappedWord}
        onChipPress={chip => dispatch(openChip(chip, result.text))}
      />
    );
  }
  return (
    toastKind === null && (
      <CameraHint
        text={formatMessage(
          isScanning ? messages.scanningHint : messages.idleHint,
        )}
      />
    )
  );
});
