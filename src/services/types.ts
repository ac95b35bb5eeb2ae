import type { DeviceLocale } from '../core/locale';
import type { Result } from '../core/result';
import type { WidgetSnapshot } from '../core/schema';
import type { Repository } from '../storage/repository';

export interface Clock {
  getNow(): Date;
}

/** Each method calls `listener` on entering that state, and returns the unsubscribe function. */
export interface AppLifecycle {
  subscribeToForeground(listener: () => void): () => void;
  subscribeToBackground(listener: () => void): () => void;
}

export interface Dialer {
  callNumber(phone: string): Promise<Result>;
}

export interface SharedFile {
  fileName: string;
  mimeType: 'application/json' | 'text/csv';
  content: string;
}

/** A success means that the share sheet opened. It cannot report whether the user cancelled. */
export interface Sharing {
  shareText(text: string): Promise<Result>;
  shareFile(file: SharedFile): Promise<Result>;
  /** Deletes every cached copy of a shared, printed or picked file. */
  deleteCachedFiles(): Promise<Result>;
}

export interface Printing {
  /** Renders `html` to an A4 PDF named `fileName` and opens the share sheet. */
  sharePdf(document: { fileName: string; html: string }): Promise<Result>;
}

export interface PickedFile {
  byteCount: number;
  readBytes(): Promise<Result<Uint8Array>>;
  /** Deletes the picker's cached copy, never the user's file. */
  deleteCopy(): void;
}

export interface FilePicker {
  /** The value is null when the user cancels. */
  pickFile(): Promise<Result<PickedFile | null>>;
}

/** Both methods reject on failure. */
export interface WidgetBridge {
  publishSnapshot(snapshot: WidgetSnapshot): Promise<void>;
  /** Returns the unvalidated taps that the widget holds outside the app's storage. */
  readPendingActions(): Promise<unknown[]>;
}

/** Everything that touches the device. An entry point builds it and passes it to `App`. */
export interface Services {
  repository: Repository;
  widgetBridge: WidgetBridge;
  clock: Clock;
  appLifecycle: AppLifecycle;
  createId: () => string;
  locale: DeviceLocale;
  dialer: Dialer;
  sharing: Sharing;
  printing: Printing;
  filePicker: FilePicker;
}
