import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../services/AppServices';

const DATABASE_NAME = 'hooktile';

export function createNativeKeyValueStorage(): KeyValueStorage {
  // A named storage's setMany is atomic on both platforms. The default export's is not on iOS.
  const storage = createAsyncStorage(DATABASE_NAME);
  return {
    getItems: (keys) => storage.getMany(keys),
    setItems: (items) => storage.setMany(items),
    removeItems: (keys) => storage.removeMany(keys),
  };
}
