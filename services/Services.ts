import type {ComponentType, ReactElement} from 'react';
import type {Dictionary} from '../dictionary/types';
import type {RecognizedLine} from '../recognition/types';
import type {AdProvider} from './AdProvider';
import type {BillingProvider} from './BillingProvider';
import type {CameraViewProps, CapturedImage} from './Camera';
import type {CameraPermission} from './CameraPermission';
import type {ColorScheme} from './ColorScheme';
import type {Navigator} from './Navigator';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface TextRecognizer {
  /** Resolves to lines in any order; an image without text gives []. */
  recognizeText(image: CapturedImage): Promise<RecognizedLine[]>;
}

export interface Speech {
  /** Resolves to false when no offline English voice is installed. */
  hasVoice(): Promise<boolean>;
  /** Stops current speech first. A `rate` of 1 is the voice's normal speed. */
  speakText(text: string, rate: number): Promise<void>;
  /** Also cancels a `speakText` call that has not started speaking. */
  stopSpeaking(): void;
}

export interface Haptics {
  triggerLightImpact(): void;
}

export interface TextFile {
  fileName: string;
  mimeType: string;
  text: string;
}

export interface FileSharing {
  /** Opens the share sheet with `file` encoded as UTF-8. Cancelling resolves. */
  shareTextFile(file: TextFile): Promise<void>;
}

export type ThemeSetting = 'system' | ColorScheme;

export interface SystemAppearance {
  /** Sets the color scheme of system-drawn UI, such as the keyboard and the share sheet. */
  setTheme(theme: ThemeSetting): void;
}

/** The view is childless and fills its parent. */
export interface BlurViewProps {
  colorScheme: ColorScheme;
}

/** The view fills its parent, and scrolls to `pageIndex` when that prop changes. */
export interface PagerViewProps {
  pageIndex: number;
  onPageChange(pageIndex: number): void;
  children: ReactElement[];
}

export interface Services {
  dictionary: Dictionary;
  storage: KeyValueStorage;
  navigator: Navigator;
  cameraPermission: CameraPermission;
  textRecognizer: TextRecognizer;
  speech: Speech;
  haptics: Haptics;
  fileSharing: FileSharing;
  systemAppearance: SystemAppearance;
  adProvider: AdProvider;
  billingProvider: BillingProvider;
  CameraView: ComponentType<CameraViewProps>;
  /** Null where the platform cannot blur. */
  BlurView: ComponentType<BlurViewProps> | null;
  PagerView: ComponentType<PagerViewProps>;
}
