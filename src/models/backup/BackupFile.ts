import type { ActionButton } from '../ActionButton';
import type { ValidationCode } from '../buttonSchema';

export const BACKUP_FORMAT = 'http-buttons-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_BYTE_COUNT = 50 * 1024 * 1024;

const INDENT_WIDTH = 2;

export type BackupFieldReason =
  ValidationCode | 'missing' | 'unknown_key' | 'duplicate_key' | 'wrong_type' | 'unknown_value';

export type BackupError =
  | { type: 'empty' }
  | { type: 'too_large' }
  | { type: 'not_utf8' }
  | { type: 'not_json' }
  | { type: 'not_backup' }
  /** `version` is null unless the file has a number or a string there. */
  | { type: 'unknown_version'; version: string | null }
  | {
      type: 'invalid_button';
      /** The zero-based index in the file's `buttons` array. */
      index: number;
      /** A path such as `headers.0.name`; `button` if the record itself is not an object. */
      field: string;
      label: string | null;
      reason: BackupFieldReason;
    };

export interface BackupParseOptions {
  defaultTimeoutSec: number;
  /** The ISO timestamp for an omitted `createdAt` or `updatedAt`. */
  now: string;
  createId: () => string;
}

export type BackupParseResult =
  | { kind: 'backup'; buttons: ActionButton[]; exportedAt: string | null }
  | { kind: 'error'; error: BackupError };

export function serializeBackupFile(buttons: ActionButton[], exportedAt: string): string {
  const file = { format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt, buttons };
  return `${JSON.stringify(file, null, INDENT_WIDTH)}\n`;
}
