import { createAppStore, type AppStore } from '../src/store/createAppStore';
import { selectButtons } from '../src/store/selectors';
import { createFakeServices } from './fakes/createFakeServices';
import type { FakeKeyValueStorage } from './fakes/FakeKeyValueStorage';
import { seedStorage, type StoredData } from './seedStorage';
import { waitForLoad, waitForWrites } from './waitForState';

export async function startStoreOnStorage(storage: FakeKeyValueStorage) {
  const services = createFakeServices(storage);
  const store = createAppStore(services);
  await waitForLoad(store);
  return { store, services, storage };
}

export async function startStore(data?: StoredData) {
  return startStoreOnStorage(await seedStorage(data));
}

/** Starts a new store on the same storage, as a restart of the app does. */
export async function restartStore({
  store,
  storage,
}: {
  store: AppStore;
  storage: FakeKeyValueStorage;
}): Promise<AppStore> {
  await waitForWrites(store);
  return (await startStoreOnStorage(storage)).store;
}

export function getLabels(store: AppStore): string[] {
  return selectButtons(store.getState()).map(({ label }) => label);
}
