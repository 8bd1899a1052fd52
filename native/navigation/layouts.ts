import type {Layout, Options} from 'react-native-navigation';
import {
  TAB_NAMES,
  type ModalName,
  type RootName,
  type ViewName,
} from '../../services/Navigator';
import {
  OPAQUE_MODAL_OPTIONS,
  TABS_OPTIONS,
  TRANSPARENT_MODAL_OPTIONS,
} from './options';

export const TABS_LAYOUT_ID = 'Tabs';

/** A view has at most one instance, so its name is also its component id. */
const createViewLayout = (name: ViewName, options: Options = {}): Layout => ({
  component: {id: name, name, options},
});

export const createRootLayout = (name: RootName): Layout =>
  name === 'Tabs'
    ? {
        bottomTabs: {
          id: TABS_LAYOUT_ID,
          children: TAB_NAMES.map(tabName => createViewLayout(tabName)),
          options: TABS_OPTIONS,
        },
      }
    : createViewLayout(name);

export const createModalLayout = (name: ModalName): Layout =>
  createViewLayout(
    name,
    name === 'Definition' ? TRANSPARENT_MODAL_OPTIONS : OPAQUE_MODAL_OPTIONS,
  );
