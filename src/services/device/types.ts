import type {ComponentType} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
  removeMany(keys: string[]): Promise<void>;
}

export interface Network {
  /** Reports the current state, then each change. Unknown counts as online. */
  subscribe(onChange: (online: boolean) => void): () => void;
}

export interface Clipboard {
  copy(text: string): void;
}

export interface SharedFile {
  /** With its extension, such as `labels.html`. */
  name: string;
  /** Without parameters, such as `text/html`. */
  mimeType: string;
  /** Written as UTF-8. */
  content: string;
}

/** Closing the share sheet without sharing is not an error. */
export interface Share {
  text(message: string): Promise<void>;
  file(file: SharedFile): Promise<void>;
}

export interface Links {
  /** Rejects when no app on the phone can open the link. */
  open(url: string): Promise<void>;
  openSettings(): Promise<void>;
}

/** Values are `YYYY-MM-DD` or `HH:mm`, by mode, and belong to no time zone. */
export interface DateTimeDialogProps {
  mode: 'date' | 'time';
  title: string;
  value: string;
  /** The earliest date. Android cannot bound a time, so time mode ignores it. */
  min?: string;
  /** The latest date. Ignored in time mode, like `min`. */
  max?: string;
  onPick(value: string): void;
  onCancel(): void;
}

/**
 * `notAsked` means that the system will show its prompt. That includes a first
 * refusal on Android, which the camera library does not tell apart. `blocked`
 * can be changed only in Settings.
 */
export type CameraPermission = 'notAsked' | 'granted' | 'blocked';

export interface ScannerProps {
  active: boolean;
  torch: boolean;
  /** Called on every frame that shows a QR code. */
  onCode(text: string): void;
  /** The phone has no back camera, or the camera failed. */
  onUnavailable(): void;
  style?: StyleProp<ViewStyle>;
}

export interface Camera {
  getPermission(): CameraPermission;
  /** Resolves with the state after the answer. */
  requestPermission(): Promise<CameraPermission>;
  /** Mount it only while the permission is granted. */
  Scanner: ComponentType<ScannerProps>;
}

export interface VideoPlayerProps {
  url: string;
  /** Acts when it changes. In between, the player's own controls decide. */
  paused: boolean;
  onPlay(): void;
  onReady(): void;
  onError(): void;
  style?: StyleProp<ViewStyle>;
}

export interface Reminder {
  id: string;
  /** Epoch milliseconds. */
  at: number;
  title: string;
  body: string;
  sessionId: string;
}

export interface Reminders {
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  scheduledIds(): Promise<string[]>;
  /** Replaces a reminder with the same id. Rejects a time that has passed. */
  schedule(reminder: Reminder): Promise<void>;
  cancel(ids: string[]): Promise<void>;
  /** Also reports a tap from before it was called, such as at launch. */
  onOpen(listener: (sessionId: string) => void): () => void;
}

/** Everything that the app needs from the phone. The entry point hands it in. */
export interface Device {
  storage: KeyValueStorage;
  network: Network;
  clipboard: Clipboard;
  share: Share;
  links: Links;
  hideSplash(): void;
  /** Stops the screen from locking itself, until the result is called. */
  keepAwake(): () => void;
  /** Open for as long as it is mounted. */
  DateTimeDialog: ComponentType<DateTimeDialogProps>;
  camera: Camera;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  reminders: Reminders;
}
