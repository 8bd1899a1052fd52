import {Platform} from 'react-native';
import {
  OptionsModalPresentationStyle,
  type Options,
} from 'react-native-navigation';
import type {SystemBarStyle, ViewName} from '../../services/Navigator';

const MODAL_FADE_DURATION_MS = 200;

export const TABS_OPTIONS: Options = {
  // Each tab draws the floating tab bar itself.
  bottomTabs: {
    visible: false,
    drawBehind: true,
    animate: false,
    tabsAttachMode: 'onSwitchToTab',
  },
  hardwareBackButton: {bottomTabsOnPress: 'exit'},
  // Android computes this layout's bottom padding without the default options.
  navigationBar: {drawBehind: true},
};

// The store holds the navigation state, so only a command may dismiss a modal.
const MODAL_OPTIONS: Options = {
  modal: {swipeToDismiss: false},
  hardwareBackButton: {dismissModalOnPress: false},
};

export const OPAQUE_MODAL_OPTIONS: Options = {
  ...MODAL_OPTIONS,
  modalPresentationStyle: OptionsModalPresentationStyle.fullScreen,
  // Android's default slide changes the safe area's top inset, which shifts the content.
  ...(Platform.OS === 'android' && {
    animations: {
      showModal: {
        enter: {alpha: {from: 0, to: 1, duration: MODAL_FADE_DURATION_MS}},
      },
      dismissModal: {
        exit: {alpha: {from: 1, to: 0, duration: MODAL_FADE_DURATION_MS}},
      },
    },
  }),
};

export const TRANSPARENT_MODAL_OPTIONS: Options = {
  ...MODAL_OPTIONS,
  modalPresentationStyle: OptionsModalPresentationStyle.overCurrentContext,
  layout: {
    backgroundColor: 'transparent',
    componentBackgroundColor: 'transparent',
  },
  animations: {
    showModal: {enter: {enabled: false}},
    dismissModal: {exit: {enabled: false}},
  },
};

// Android derives the navigation bar's icon color from the RGB channels of its
// background color, even at alpha 0.
export const SYSTEM_BAR_OPTIONS: Record<
  SystemBarStyle['contentScheme'],
  Options
> = {
  light: {
    statusBar: {
      style: 'dark',
      drawBehind: true,
      backgroundColor: 'transparent',
    },
    navigationBar: {drawBehind: true, backgroundColor: '#FFFFFF00'},
  },
  dark: {
    statusBar: {
      style: 'light',
      drawBehind: true,
      backgroundColor: 'transparent',
    },
    navigationBar: {drawBehind: true, backgroundColor: '#00000000'},
  },
};

export const createSystemBarOptions = (
  name: ViewName,
  {contentScheme, backgroundColor}: SystemBarStyle,
): Options => ({
  ...SYSTEM_BAR_OPTIONS[contentScheme],
  // The status bar is over the sheet's dark backdrop, but the navigation bar is over the sheet.
  ...(name === 'Definition' && {
    navigationBar: {
      drawBehind: true,
      backgroundColor: `${backgroundColor}00`,
    },
  }),
});

export const createDefaultOptions = ({
  contentScheme,
  backgroundColor,
}: SystemBarStyle): Options => ({
  ...SYSTEM_BAR_OPTIONS[contentScheme],
  layout: {
    // On Android the library overrides the manifest's screenOrientation.
    orientation: ['portrait'],
    backgroundColor,
    componentBackgroundColor: backgroundColor,
  },
  animations: {setRoot: {waitForRender: true}},
});
