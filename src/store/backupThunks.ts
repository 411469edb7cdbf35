import { format } from 'date-fns/format';
import { v4 as createUuid } from 'uuid';

import type { ActionButton } from '../models/ActionButton';
import {
  MAX_BACKUP_BYTE_COUNT,
  serializeBackupFile,
  type BackupParseResult,
} from '../models/backup/BackupFile';
import { parseBackupFile } from '../models/backup/parseBackupFile';
import { insertButtons, replaceAllButtons } from './buttonsSlice';
import { selectButtons, selectDefaultTimeoutSec, selectLoadStatus } from './selectors';
import type { AppThunk } from './types';

export type ImportMode = 'replace' | 'add';

export function exportBackup(): AppThunk<Promise<'shared' | 'cancelled'>> {
  return (_dispatch, getState, { fileService }) => {
    const now = new Date();
    return fileService.shareFile({
      fileName: `hooktile-backup-${format(now, 'yyyy-MM-dd')}.json`,
      mimeType: 'application/json',
      text: serializeBackupFile(selectButtons(getState()), now.toISOString()),
    });
  };
}

/** Opens the file picker and validates the file. Resolves to null if the user cancels. */
export function pickBackup(): AppThunk<Promise<BackupParseResult | null>> {
  return async (_dispatch, getState, { fileService }) => {
    const outcome = await fileService.pickFile(MAX_BACKUP_BYTE_COUNT);
    if (outcome.kind === 'cancelled') {
      return null;
    }
    if (outcome.kind === 'too_large') {
      return { kind: 'error', error: { type: 'too_large' } };
    }
    return parseBackupFile(outcome.bytes, {
      defaultTimeoutSec: selectDefaultTimeoutSec(getState()),
      now: new Date().toISOString(),
      createId: () => createUuid(),
    });
  };
}

/** Resolves to true once `buttons` are stored. After a failed write, the old data is restored. */
export function importButtons(
  buttons: ActionButton[],
  mode: ImportMode,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { storageEngine }) => {
    if (selectLoadStatus(getState()) !== 'ready') {
      return false;
    }
    const oldButtons = selectButtons(getState());
    const oldResults = getState().results.byButtonId;

    if (mode === 'replace') {
      dispatch(replaceAllButtons({ buttons, results: {} }));
    } else {
      const copies = buttons.map((button) => ({ ...button, id: createUuid() }));
      dispatch(insertButtons({ index: oldButtons.length, buttons: copies }));
    }

    try {
      await storageEngine.waitForWrite();
      return true;
    } catch {
      dispatch(replaceAllButtons({ buttons: oldButtons, results: oldResults }));
      return false;
    }
  };
}
