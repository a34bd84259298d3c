import type { View } from 'react-native';

import type { ConnectivityServices } from './connectivity';
import type { SqliteService } from './sqlite';

export type Unsubscribe = () => void;

export interface IdService {
  createId(): string;
}

export interface RandomService {
  getRandomBytes(byteCount: number): Uint8Array;
}

export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  getTime(): number;
}

export type HapticEffect = 'selection' | 'entry' | 'impact' | 'success' | 'error';

export interface HapticsService {
  /** Does nothing on a device that cannot vibrate. */
  playEffect(effect: HapticEffect): void;
}

/** Acceleration in g, including gravity. `timestampMs` is monotonic. */
export interface AccelerometerSample {
  x: number;
  y: number;
  z: number;
  timestampMs: number;
}

export interface AccelerometerService {
  /** Never calls `listener` on a device without the sensor. */
  subscribeToSamples(listener: (sample: AccelerometerSample) => void): Unsubscribe;
}

export interface ImageCaptureService {
  /** Renders a laid-out, opaque view to a PNG file and returns its URI. */
  captureView(view: View): Promise<string>;
}

export type SharedFileType = 'png' | 'json' | 'csv' | 'binary';

export interface SharingService {
  /** Resolves when the system share sheet closes, whether or not the user shared the file. */
  shareFile(file: { uri: string; type: SharedFileType; title: string }): Promise<void>;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readText(): Promise<string>;
}

export interface FileService {
  /** Writes UTF-8 `text` to a file in the cache directory and returns its URI. */
  writeTemporaryFile(fileName: string, text: string): Promise<string>;
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface KeepAwakeService {
  /** Keeps the screen on until the returned function is called. Locks can overlap. */
  acquireLock(): Unsubscribe;
}

export interface AccessibilityService {
  isReduceMotionEnabled(): boolean;
  announceText(text: string): void;
}

export interface ErrorTags {
  screen: string;
  gameType: string | null;
}

/** Methods never throw or block. */
export interface ErrorReporter {
  reportError(error: unknown): void;
  setTags(tags: ErrorTags): void;
}

export interface SystemService {
  appVersion: string;
  hideSplashScreen(): void;
  /** Applies the theme to native views such as the keyboard. Null follows the system. */
  setColorScheme(scheme: 'light' | 'dark' | null): void;
  openAppSettings(): Promise<void>;
  subscribeToForeground(listener: () => void): Unsubscribe;
  /** While subscribed, the newest `listener` consumes Android's back press. */
  subscribeToBackPress(listener: () => void): Unsubscribe;
}

/** Everything that the app needs from the platform. An entry point creates and injects it. */
export interface Services {
  sqlite: SqliteService;
  ids: IdService;
  random: RandomService;
  clock: Clock;
  haptics: HapticsService;
  accelerometer: AccelerometerService;
  imageCapture: ImageCaptureService;
  sharing: SharingService;
  files: FileService;
  keepAwake: KeepAwakeService;
  accessibility: AccessibilityService;
  errorReporter: ErrorReporter;
  system: SystemService;
  connectivity: ConnectivityServices;
}
