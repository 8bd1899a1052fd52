import type {ComponentType} from 'react';
import type {ColorScheme} from './ColorScheme';

export const TAB_NAMES = [
  'Scanner',
  'Vocabulary',
  'History',
  'Settings',
] as const;

export type TabName = (typeof TAB_NAMES)[number];

/** "Definition" is transparent and animates itself; the others are opaque and full-screen. */
export type ModalName =
  'Definition' | 'Search' | 'Review' | 'Tutorial' | 'AdPrivacy' | 'Licenses';

export type RootName = 'Tabs' | 'Tutorial' | 'StorageError';

export type ViewName = TabName | ModalName | 'StorageError';

export interface SystemBarStyle {
  /** The color scheme of the content under the status bar. */
  contentScheme: ColorScheme;
  /** A #RRGGBB color, drawn behind an opaque view until its first render. */
  backgroundColor: string;
}

/** Executes navigation commands. The store holds the navigation state, so views take no props. */
export interface Navigator {
  registerView(name: ViewName, view: ComponentType): void;
  /** On Android, `listener` runs again for each new Activity. */
  addLaunchListener(listener: () => void): void;
  /** Android's back button. `listener` returns false to leave the app. */
  addBackListener(listener: () => boolean): void;
  /** Replaces every view and modal. "Tabs" starts on Scanner. */
  setRoot(name: RootName): Promise<void>;
  switchTab(name: TabName): void;
  showModal(name: ModalName): Promise<void>;
  dismissModal(name: ModalName): Promise<void>;
  /** Applies `style` to the visible view and to each view shown later. */
  setSystemBarStyle(style: SystemBarStyle): void;
}
