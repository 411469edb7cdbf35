import type { ActionButton } from '../src/models/ActionButton';
import type { LastResult } from '../src/models/LastResult';
import { DEFAULT_SETTINGS, type Settings } from '../src/models/Settings';
import { createStorageEngine } from '../src/services/storage/StorageEngine';
import { writeDocument } from '../src/services/storage/storedDocuments';
import { FakeKeyValueStorage } from './fakes/FakeKeyValueStorage';

export interface StoredData {
  buttons?: ActionButton[];
  results?: LastResult[];
  settings?: Partial<Settings>;
}

/** Returns storage as an earlier run of the app would have left it. */
export async function seedStorage({
  buttons = [],
  results = [],
  settings,
}: StoredData = {}): Promise<FakeKeyValueStorage> {
  const storage = new FakeKeyValueStorage();
  const engine = createStorageEngine(storage);
  const byButtonId = Object.fromEntries(results.map((result) => [result.buttonId, result]));
  await Promise.all([
    writeDocument(engine, 'buttons', { items: buttons }),
    writeDocument(engine, 'results', { byButtonId }),
    writeDocument(engine, 'settings', { ...DEFAULT_SETTINGS, ...settings }),
  ]);
  storage.writtenKeys.length = 0;
  return storage;
}
