import type { ActionButton } from '../models/ActionButton';
import type { LastResult } from '../models/LastResult';

export type Unsubscribe = () => void;

export interface Sender {
  readonly supportsCertificateTrust: boolean;
  /** Sends the button's request at most once. Never rejects. */
  send(button: ActionButton): Promise<LastResult>;
}

export interface NetworkMonitor {
  /** True only if the phone has no network at all. A Wi-Fi without internet is online. */
  isOffline(): Promise<boolean>;
  addChangeListener(listener: (isOffline: boolean) => void): Unsubscribe;
}

export interface KeyValueStorage {
  /** A missing key maps to null. */
  getItems(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all items or none. */
  setItems(items: Record<string, string>): Promise<void>;
  removeItems(keys: string[]): Promise<void>;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  text: string;
}

export type PickFileOutcome =
  { kind: 'picked'; bytes: Uint8Array } | { kind: 'too_large' } | { kind: 'cancelled' };

export interface FileService {
  /** Writes `file` to the cache directory and opens the share sheet. */
  shareFile(file: SharedFile): Promise<'shared' | 'cancelled'>;
  /** Opens the file picker. A file over `maxByteCount` is not read. */
  pickFile(maxByteCount: number): Promise<PickFileOutcome>;
  /** Deletes the files that `shareFile` wrote. */
  deleteCachedFiles(): Promise<void>;
}

export interface HapticsService {
  triggerFeedback(type: 'success' | 'error' | 'selection'): void;
}

export interface ClipboardService {
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

export interface LocaleService {
  /** The BCP 47 tag of the phone's language, such as `de-AT`. */
  getLanguageTag(): string;
  uses24HourClock(): boolean;
}

/** Everything that the app needs from the platform. Each entry point passes its own set in. */
export interface AppServices {
  sender: Sender;
  networkMonitor: NetworkMonitor;
  keyValueStorage: KeyValueStorage;
  fileService: FileService;
  hapticsService: HapticsService;
  clipboardService: ClipboardService;
  localeService: LocaleService;
}
