import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import type { AppServices } from '../services/AppServices';
import { createStorageEngine } from '../services/storage/StorageEngine';
import type { DocumentKey } from '../services/storage/storedDocuments';
import { createRootReducer } from './rootReducer';
import { selectLoadStatus } from './selectors';
import { finishLoading, finishWrite } from './storageSlice';
import type { ThunkDependencies } from './types';
import { writeSlice, type PersistedSlice } from './writeSlice';

/** Creates the store and starts to load the stored data into it. */
export function createAppStore({
  sender,
  fileService,
  keyValueStorage,
}: Pick<AppServices, 'sender' | 'fileService' | 'keyValueStorage'>) {
  const storageEngine = createStorageEngine(keyValueStorage);
  const dependencies: ThunkDependencies = { sender, fileService, storageEngine };
  // Mirrors the load status, because redux-persist writes inside a reducer, where getState throws.
  let areButtonsLoaded = false;
  let isFlushing = false;

  async function saveSlice(key: DocumentKey, slice: PersistedSlice): Promise<void> {
    // A write before a successful load would overwrite the stored buttons with an empty list.
    if (areButtonsLoaded) {
      const outcome = await writeSlice(storageEngine, key, slice);
      store.dispatch(finishWrite(outcome));
    }
  }

  const store = configureStore({
    reducer: createRootReducer(storageEngine, saveSlice),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both development checks traverse every button on each action.
        immutableCheck: false,
        serializableCheck: false,
      }),
    // The state holds passwords and tokens.
    devTools: false,
  });
  const persistor = persistStore(store, null, () => store.dispatch(finishLoading()));

  // Without a flush, redux-persist writes from a timer, and Android stops timers in the background.
  store.subscribe(() => {
    areButtonsLoaded = selectLoadStatus(store.getState()) === 'ready';
    // `flush` dispatches an action, which calls this listener again.
    if (!isFlushing) {
      isFlushing = true;
      void persistor.flush();
      isFlushing = false;
    }
  });

  return store;
}

export type AppStore = ReturnType<typeof createAppStore>;
