import type { TFunction } from 'i18next';

import {
  MAX_BACKUP_BYTE_COUNT,
  type BackupError,
  type BackupFieldReason,
} from '../models/backup/BackupFile';
import { formatValidationError } from './formatValidationError';

function formatFieldReason(t: TFunction, reason: BackupFieldReason): string {
  switch (reason) {
    case 'missing':
    case 'unknown_key':
    case 'duplicate_key':
    case 'wrong_type':
    case 'unknown_value':
      return t(`import.reason.${reason}`);
    default:
      return formatValidationError(t, reason);
  }
}

export function formatBackupError(t: TFunction, error: BackupError): string {
  switch (error.type) {
    case 'invalid_button': {
      const { index, field, label } = error;
      const reason = formatFieldReason(t, error.reason);
      return label === null
        ? t('import.error.invalid_button', { index, field, reason })
        : t('import.error.invalid_labelled_button', { index, field, label, reason });
    }
    case 'unknown_version':
      return error.version === null
        ? t('import.error.missing_version')
        : t('import.error.unknown_version', { version: error.version });
    default:
      return t(`import.error.${error.type}`, { maxMegabytes: MAX_BACKUP_BYTE_COUNT / 2 ** 20 });
  }
}
