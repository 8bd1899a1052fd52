import {createRoot} from 'react-dom/client';
import {startApp} from '../../app/startApp';
import {loadDictionary} from '../../dictionary/loadDictionary';
import {addMouseGestures} from './addMouseGestures';
import {applySafeAreaInsets} from './applySafeAreaInsets';
import {CameraView} from './camera/CameraView';
import {loadFonts} from './loadFonts';
import {ControlPanel} from './panel/ControlPanel';
import {runQueryActions} from './previewActions';
import {
  getOption,
  removeRevokedPictureUrl,
  subscribeToOptions,
} from './previewOptions';
import {BlurView} from './services/BlurView';
import {cameraPermission} from './services/cameraPermission';
import {createTextRecognizer} from './services/createTextRecognizer';
import {
  adProvider,
  applyProviderModes,
  billingProvider,
} from './services/fakeProviders';
import {fileSharing} from './services/fileSharing';
import {haptics} from './services/haptics';
import {navigator} from './services/navigator';
import {PagerView} from './services/PagerView';
import {speech} from './services/speech';
import {storage} from './services/storage';
import {systemAppearance} from './services/systemAppearance';

// A phone focuses a multiline field with the caret at its end; a browser puts it at the start.
const moveCaretToEnd = ({target}: FocusEvent) => {
  if (target instanceof HTMLTextAreaElement) {
    target.selectionStart = target.value.length;
  }
};

const startPreview = async () => {
  removeRevokedPictureUrl();
  applySafeAreaInsets();
  addMouseGestures();
  window.addEventListener('focusin', moveCaretToEnd);
  applyProviderModes();
  subscribeToOptions(applyProviderModes);
  const [textRecognizer] = await Promise.all([
    createTextRecognizer(),
    loadFonts(),
    runQueryActions(),
  ]);

  // The panel renders into desktop.html from this frame, so that it shares the stand-ins.
  const panelElement = parent.document.getElementById('panel');
  if (panelElement !== null) {
    createRoot(panelElement).render(<ControlPanel />);
  }

  startApp({
    dictionary: loadDictionary(),
    storage,
    navigator,
    cameraPermission,
    textRecognizer,
    speech,
    haptics,
    fileSharing,
    systemAppearance,
    adProvider,
    billingProvider,
    CameraView,
    BlurView: getOption('blur') === 'android' ? null : BlurView,
    PagerView,
  });
};

startPreview();
