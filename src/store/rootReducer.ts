import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import { persistReducer, type PersistedState, type Storage } from 'redux-persist';

import type { StorageEngine } from '../services/storage/StorageEngine';
import {
  readDocument,
  SCHEMA_VERSION,
  type DocumentKey,
} from '../services/storage/storedDocuments';
import { buttonsReducer } from './buttonsSlice';
import { resultsReducer } from './resultsSlice';
import { sendingReducer } from './sendingSlice';
import { settingsReducer } from './settingsSlice';
import { storageReducer } from './storageSlice';
import type { PersistedSlice } from './writeSlice';

/** Three persist keys, so that a new result never rewrites the buttons. */
export function createRootReducer(
  engine: StorageEngine,
  saveSlice: (key: DocumentKey, slice: PersistedSlice) => Promise<void>,
) {
  function persistSlice<State extends object>(key: DocumentKey, reducer: Reducer<State>) {
    return persistReducer(
      {
        key,
        version: SCHEMA_VERSION,
        // With `getStoredState` set and no purge, redux-persist calls only `setItem`.
        storage: {
          setItem: (_: string, slice: PersistedSlice) => saveSlice(key, slice),
        } as unknown as Storage,
        getStoredState: () => readDocument(engine, key) as Promise<PersistedState>,
        serialize: false,
        // The default timeout treats a slow read as empty storage and then overwrites it.
        timeout: 0,
      },
      reducer,
    );
  }

  return combineReducers({
    buttons: persistSlice('buttons', buttonsReducer),
    results: persistSlice('results', resultsReducer),
    settings: persistSlice('settings', settingsReducer),
    sending: sendingReducer,
    storage: storageReducer,
  });
}
