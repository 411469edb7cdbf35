import type { PersistState } from 'redux-persist';

import type { StorageEngine } from '../services/storage/StorageEngine';
import { writeDocument, type DocumentKey } from '../services/storage/storedDocuments';

export interface PersistedSlice {
  _persist: PersistState;
}

export interface WriteOutcome {
  key: DocumentKey;
  hasFailed: boolean;
}

export async function writeSlice(
  engine: StorageEngine,
  key: DocumentKey,
  { _persist, ...fields }: PersistedSlice,
): Promise<WriteOutcome> {
  try {
    await writeDocument(engine, key, fields);
    return { key, hasFailed: false };
  } catch {
    return { key, hasFailed: true };
  }
}
