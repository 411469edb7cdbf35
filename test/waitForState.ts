import type { AppStore } from '../src/store/createAppStore';
import { selectLoadStatus } from '../src/store/selectors';
import type { RootState } from '../src/store/types';

export function waitForState(
  store: AppStore,
  isExpected: (state: RootState) => boolean,
): Promise<void> {
  return new Promise((resolve) => {
    function checkState() {
      if (isExpected(store.getState())) {
        unsubscribe();
        resolve();
      }
    }
    const unsubscribe = store.subscribe(checkState);
    checkState();
  });
}

export function waitForLoad(store: AppStore): Promise<void> {
  return waitForState(store, (state) => selectLoadStatus(state) !== 'loading');
}

/** Resolves when the writes that the store has started are finished, successfully or not. */
export function waitForWrites(store: AppStore): Promise<void> {
  return store.dispatch((_dispatch, _getState, { storageEngine }) =>
    storageEngine.waitForWrite().catch(() => undefined),
  );
}
