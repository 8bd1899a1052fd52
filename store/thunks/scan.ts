import pTimeout from 'p-timeout';
import {v4 as createUuid} from 'uuid';
import {findSentence} from '../../recognition/findSentence';
import {readPage} from '../../recognition/readPage';
import type {Point, Rect, Size, WordChip} from '../../recognition/types';
import type {CameraHandle} from '../../services/Camera';
import type {Services} from '../../services/Services';
import type {AppThunk, AsyncAppThunk} from '../rootState';
import {
  finishScan,
  selectIsScanning,
  selectLatestScanId,
  startScan,
} from '../scanner';
import {showToast} from '../toast';
import {triggerHaptic} from './feedback';
import {openSheet} from './sheet';

const SCAN_TIMEOUT_MS = 10_000;

interface ScanRequest {
  camera: CameraHandle;
  viewSize: Size;
  guideRect: Rect;
  /** In view coordinates; null when the Scan button started the scan. */
  tapPoint: Point | null;
}

const containsPoint = (rect: Rect, {x, y}: Point) =>
  x >= rect.x &&
  x <= rect.x + rect.width &&
  y >= rect.y &&
  y <= rect.y + rect.height;

const convertToImagePoint = (
  point: Point,
  guideRect: Rect,
  imageSize: Size,
): Point => ({
  x: ((point.x - guideRect.x) / guideRect.width) * imageSize.width,
  y: ((point.y - guideRect.y) / guideRect.height) * imageSize.height,
});

const capturePageText = async (
  {camera, viewSize, guideRect, tapPoint}: ScanRequest,
  {textRecognizer, dictionary}: Services,
) => {
  const focusPoint =
    tapPoint && containsPoint(guideRect, tapPoint) ? tapPoint : null;
  const image = await camera.captureImage({viewSize, guideRect, focusPoint});
  const lines = await textRecognizer.recognizeText(image);
  return readPage(
    lines,
    focusPoint && convertToImagePoint(focusPoint, guideRect, image),
    dictionary,
    image.width,
  );
};

export const scanPage =
  (request: ScanRequest): AsyncAppThunk =>
  async (dispatch, getState, services) => {
    if (selectIsScanning(getState())) {
      return;
    }
    const id = createUuid();
    const capturedAt = new Date().toISOString();
    dispatch(startScan(id));

    // Null stands for a failed capture, a failed recognition or the timeout.
    const pageText = await pTimeout(capturePageText(request, services), {
      milliseconds: SCAN_TIMEOUT_MS,
    }).catch(() => null);

    const isCancelled =
      !selectIsScanning(getState()) || selectLatestScanId(getState()) !== id;
    if (isCancelled) {
      return;
    }
    if (pageText === null || pageText.chips.length === 0) {
      dispatch(finishScan(null));
      dispatch(showToast(pageText === null ? 'scanFailed' : 'noWords'));
    } else {
      dispatch(finishScan({...pageText, id, capturedAt}));
    }
  };

export const openChip =
  (chip: WordChip, pageText: string): AppThunk =>
  dispatch => {
    dispatch(triggerHaptic());
    dispatch(openSheet(chip.word, 'scan', findSentence(pageText, chip.span)));
  };
