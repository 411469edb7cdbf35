import { createButton, createButtons, createFields, createResult } from '../../test/builders';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { FakeKeyValueStorage } from '../../test/fakes/FakeKeyValueStorage';
import { seedStorage } from '../../test/seedStorage';
import { getLabels, restartStore, startStore, startStoreOnStorage } from '../../test/startStore';
import { waitForLoad, waitForState, waitForWrites } from '../../test/waitForState';
import { MAX_BODY_BYTE_COUNT } from '../models/ActionButton';
import { deleteButton, insertButtons } from './buttonsSlice';
import { saveButton } from './buttonThunks';
import { createAppStore } from './createAppStore';
import { selectButtons, selectHasWriteFailed, selectLoadStatus, selectResult } from './selectors';
import { sendButton } from './sendButton';
import { updateSettings } from './settingsSlice';
import { readRawButtons, resetStorage, retryLoad, retryWrite } from './storageThunks';

// redux-persist's timers never run, as on Android while no Activity is resumed.
jest.useFakeTimers();

const addLamp = saveButton({
  buttonId: undefined,
  fields: createFields({ label: 'Lamp' }),
  trustChange: null,
});

describe('a restart', () => {
  it('keeps a button added on a fresh install', async () => {
    const app = await startStoreOnStorage(new FakeKeyValueStorage());
    app.store.dispatch(addLamp);

    expect(getLabels(await restartStore(app))).toEqual(['Lamp']);
  });

  it('keeps the settings', async () => {
    const app = await startStore();
    app.store.dispatch(updateSettings({ defaultTimeoutSec: 30 }));

    expect((await restartStore(app)).getState().settings.defaultTimeoutSec).toBe(30);
  });

  it('keeps 100 buttons with 64 KB bodies', async () => {
    const app = await startStore();
    const body = '"'.repeat(MAX_BODY_BYTE_COUNT);
    const buttons = Array.from({ length: 100 }, (_, position) =>
      createButton({ id: String(position), position, bodyType: 'text', body }),
    );
    app.store.dispatch(insertButtons({ index: 0, buttons }));

    expect(selectButtons((await restartStore(app)).getState())).toEqual(buttons);
  });
});

describe('loading', () => {
  it('writes nothing', async () => {
    const { store, storage } = await startStore({ buttons: createButtons('A') });

    await waitForWrites(store);

    expect(storage.writtenKeys).toEqual([]);
  });

  it('accepts a stored URL that the editor rejects', async () => {
    const { store } = await startStore({ buttons: [createButton({ url: 'ftp://x' })] });

    expect(getLabels(store)).toEqual(['Lamp on']);
  });

  it('keeps the buttons after a slow read', async () => {
    const storage = await seedStorage({ buttons: createButtons('A') });
    storage.readDelay = new Promise((resolve) => setTimeout(resolve, 60_000));
    const store = createAppStore(createFakeServices(storage));

    await jest.advanceTimersByTimeAsync(60_000);
    await waitForLoad(store);

    expect(getLabels(await restartStore({ store, storage }))).toEqual(['A']);
  });

  it.each(['results', 'settings'])('keeps the buttons if %s are corrupt', async (key) => {
    const storage = await seedStorage({ buttons: createButtons('A'), results: [createResult()] });
    storage.rows.set(`${key}.0`, '{');

    const { store } = await startStoreOnStorage(storage);

    expect([selectLoadStatus(store.getState()), getLabels(store)]).toEqual(['ready', ['A']]);
  });
});

describe.each<{ name: string; corruptStorage: (storage: FakeKeyValueStorage) => unknown }>([
  { name: 'a read error', corruptStorage: (storage) => (storage.shouldFailReads = true) },
  { name: 'corrupt JSON', corruptStorage: ({ rows }) => rows.set('buttons.0', '{"items":[') },
  { name: 'a missing chunk', corruptStorage: ({ rows }) => rows.delete('buttons.0') },
  { name: 'a corrupt chunk count', corruptStorage: ({ rows }) => rows.set('buttons', 'x') },
  {
    name: 'a wrong structure',
    corruptStorage: ({ rows }) => rows.set('buttons.0', '{"schemaVersion":1,"items":[{}]}'),
  },
  {
    name: 'a newer version',
    corruptStorage: ({ rows }) => rows.set('buttons.0', '{"schemaVersion":2,"items":[]}'),
  },
])('after $name', ({ corruptStorage }) => {
  async function startFailedStore() {
    const storage = await seedStorage({ buttons: createButtons('A') });
    corruptStorage(storage);
    return startStoreOnStorage(storage);
  }

  it('opens empty with the status failed', async () => {
    const { store } = await startFailedStore();

    expect([selectLoadStatus(store.getState()), getLabels(store)]).toEqual(['failed', []]);
  });

  it('writes nothing, whatever changes', async () => {
    const { store, storage } = await startFailedStore();

    store.dispatch(addLamp);
    store.dispatch(updateSettings({ language: 'de' }));
    await jest.runOnlyPendingTimersAsync();

    expect(storage.writtenKeys).toEqual([]);
  });
});

describe('recovery', () => {
  async function startWithCorruptButtons() {
    const storage = await seedStorage({ buttons: createButtons('A') });
    storage.rows.set('buttons.0', '{"items":[');
    return startStoreOnStorage(storage);
  }

  it('loads the buttons and saves later changes once reading works again', async () => {
    const storage = await seedStorage({ buttons: createButtons('A') });
    storage.shouldFailReads = true;
    const app = await startStoreOnStorage(storage);
    storage.shouldFailReads = false;

    await app.store.dispatch(retryLoad());
    app.store.dispatch(addLamp);

    expect(getLabels(await restartStore(app))).toEqual(['A', 'Lamp']);
  });

  it('reports a retry that fails again', async () => {
    const { store } = await startWithCorruptButtons();

    expect(await store.dispatch(retryLoad())).toBe(false);
  });

  it('returns the raw text of unparseable buttons', async () => {
    const { store } = await startWithCorruptButtons();

    expect(await store.dispatch(readRawButtons())).toBe('{"items":[');
  });

  it('loads normally after a reset and a restart', async () => {
    const app = await startWithCorruptButtons();

    app.store.dispatch(resetStorage());

    expect(selectLoadStatus((await restartStore(app)).getState())).toBe('ready');
  });

  it('ignores a reset while the buttons are loaded', async () => {
    const { store } = await startStore({ buttons: createButtons('A') });

    store.dispatch(resetStorage());

    expect(getLabels(store)).toEqual(['A']);
  });
});

describe('a failed write', () => {
  async function failToDeleteButton() {
    const app = await startStore({ buttons: createButtons('A', 'B') });
    app.storage.shouldFailWrites = true;
    app.store.dispatch(deleteButton('A'));
    await waitForState(app.store, selectHasWriteFailed);
    app.storage.shouldFailWrites = false;
    return app;
  }

  it('leaves the stored buttons intact', async () => {
    expect(getLabels(await restartStore(await failToDeleteButton()))).toEqual(['A', 'B']);
  });

  it('stays reported after another key is written', async () => {
    const { store } = await failToDeleteButton();

    store.dispatch(updateSettings({ language: 'de' }));
    await waitForState(store, (state) => state.storage.hasWriteFailedByKey.settings === false);

    expect(selectHasWriteFailed(store.getState())).toBe(true);
  });

  it('is repeated with the current state by retryWrite', async () => {
    const app = await failToDeleteButton();

    await app.store.dispatch(retryWrite());

    expect(getLabels(await restartStore(app))).toEqual(['B']);
  });
});

describe('a result', () => {
  it('is stored without rewriting the buttons', async () => {
    const { store, storage } = await startStore({ buttons: createButtons('A') });

    await store.dispatch(sendButton({ buttonId: 'A', isConfirmed: false }));
    await waitForWrites(store);

    expect(storage.writtenKeys).toEqual([['results', 'results.0']]);
  });

  it('is loaded after a restart', async () => {
    const app = await startStore({ buttons: createButtons('A') });

    const result = await app.store.dispatch(sendButton({ buttonId: 'A', isConfirmed: false }));

    expect(selectResult((await restartStore(app)).getState(), 'A')).toEqual(result);
  });
});
