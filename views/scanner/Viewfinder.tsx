import {useMemo, useRef, useState, type FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {CAMERA_BUTTON_SIZE} from '../../components/camera/CameraButton';
import {FramingGuide} from '../../components/camera/FramingGuide';
import {
  SCAN_BUTTON_HEIGHT,
  ScanButton,
} from '../../components/camera/ScanButton';
import {ZoomButton} from '../../components/camera/ZoomButton';
import {FloatingTabBar} from '../../components/layout/FloatingTabBar';
import {ToastHost} from '../../components/toasts/ToastHost';
import type {ColorTokens} from '../../helpers/colors';
import {useTabBarInset} from '../../helpers/layout';
import {useThemedStyles} from '../../helpers/theme';
import {useZoom} from '../../helpers/useZoom';
import {useIsViewVisible} from '../../helpers/visibility';
import type {Point} from '../../recognition/types';
import type {CameraCapabilities, CameraHandle} from '../../services/Camera';
import {useServices} from '../../services/ServicesContext';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  selectIsScanning,
  selectIsTorchOn,
  setCameraFailure,
} from '../../store/scanner';
import {scanPage} from '../../store/thunks/scan';
import {computeGuideRect} from './computeGuideRect';
import {ScanResults} from './ScanResults';
import {SearchButton} from './SearchButton';
import {TorchButton} from './TorchButton';

const CONTROL_GAP = 18;
const INITIAL_CAPABILITIES: CameraCapabilities = {maxZoom: 1, hasTorch: false};

export const Viewfinder: FC = () => {
  const dispatch = useAppDispatch();
  const {CameraView} = useServices();
  const styles = useThemedStyles(createStyles);
  const isVisible = useIsViewVisible();
  const isScanning = useAppSelector(selectIsScanning);
  const isTorchOn = useAppSelector(selectIsTorchOn);
  const cameraRef = useRef<CameraHandle>(null);
  const [capabilities, setCapabilities] = useState(INITIAL_CAPABILITIES);
  const {zoom, pinchGesture, stepZoom} = useZoom(capabilities.maxZoom);
  const viewSize = useSafeAreaFrame();
  const guideRect = useMemo(() => computeGuideRect(viewSize), [viewSize]);
  const controlsBottom = useTabBarInset() + CONTROL_GAP;

  const startScan = (tapPoint: Point | null) => {
    if (cameraRef.current !== null) {
      dispatch(
        scanPage({camera: cameraRef.current, viewSize, guideRect, tapPoint}),
      );
    }
  };

  const tapGesture = Gesture.Tap()
    .withTestId('tap-to-scan')
    .maxDistance(12)
    .runOnJS(true)
    .onStart(({x, y}) => startScan({x, y}));

  return (
    <View style={styles.screen}>
      <GestureDetector gesture={Gesture.Race(pinchGesture, tapGesture)}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <CameraView
            ref={cameraRef}
            isActive={isVisible}
            zoom={zoom}
            isTorchOn={isTorchOn}
            onReady={setCapabilities}
            onFailure={failure => dispatch(setCameraFailure(failure))}
          />
        </View>
      </GestureDetector>
      <FramingGuide
        viewSize={viewSize}
        guideRect={guideRect}
        isScanning={isScanning}
      />
      <SearchButton />
      <View style={[styles.controls, {bottom: controlsBottom}]}>
        <ScanResults width={viewSize.width} />
        <View style={styles.buttons}>
          <ZoomButton zoom={zoom} onPress={stepZoom} />
          <ScanButton isScanning={isScanning} onPress={() => startScan(null)} />
          <View style={styles.torchSlot}>
            {capabilities.hasTorch && <TorchButton />}
          </View>
        </View>
      </View>
      <FloatingTabBar selectedTab="Scanner" />
      <ToastHost bottomOffset={controlsBottom + SCAN_BUTTON_HEIGHT + 6} />
    </View>
  );
};

const createStyles = (colors: ColorTokens) =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.background},
    controls: {
      position: 'absolute',
      left: 0,
      right: 0,
      gap: CONTROL_GAP,
      pointerEvents: 'box-none',
    },
    buttons: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-evenly',
    },
    torchSlot: {width: CAMERA_BUTTON_SIZE},
  });
