import { createButton, createButtons, createResult } from '../../test/builders';
import { getLabels, restartStore, startStore } from '../../test/startStore';
import { exportBackup, importButtons, pickBackup } from './backupThunks';
import { selectButtons, selectResult } from './selectors';

const storedData = { buttons: createButtons('A'), results: [createResult({ buttonId: 'A' })] };

it('names the export file by the local date', async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 3, 0, 30) });
  const { store, services } = await startStore(storedData);

  await store.dispatch(exportBackup());

  expect(services.fileService.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ fileName: 'hooktile-backup-2027-01-03.json' }),
  );
});

it('reports a file over the size limit', async () => {
  const { store, services } = await startStore();
  services.fileService.pickFile.mockResolvedValue({ kind: 'too_large' });

  expect(await store.dispatch(pickBackup())).toEqual({
    kind: 'error',
    error: { type: 'too_large' },
  });
});

describe('Replace all', () => {
  it('writes the buttons and the results in one call', async () => {
    const { store, storage } = await startStore(storedData);

    await store.dispatch(importButtons(createButtons('B'), 'replace'));

    expect(storage.writtenKeys).toEqual([['buttons', 'buttons.0', 'results', 'results.0']]);
  });

  it('clears the result of a button with the same id', async () => {
    const { store } = await startStore(storedData);

    await store.dispatch(importButtons(createButtons('A'), 'replace'));

    expect(selectResult(store.getState(), 'A')).toBeUndefined();
  });
});

describe('Add to existing', () => {
  it('appends the buttons', async () => {
    const app = await startStore(storedData);

    await app.store.dispatch(importButtons(createButtons('B', 'C'), 'add'));

    expect(getLabels(await restartStore(app))).toEqual(['A', 'B', 'C']);
  });

  it('gives each button a new id', async () => {
    const { store } = await startStore(storedData);

    await store.dispatch(importButtons(createButtons('A'), 'add'));

    expect(selectButtons(store.getState())[1]?.id).toMatch(/^[\da-f-]{36}$/);
  });

  it('does not spread certificate trust to existing buttons', async () => {
    const url = 'https://nas.example/';
    const trustedCertificate = {
      origin: 'https://nas.example',
      sha256Fingerprint: 'ab'.repeat(32),
    };
    const { store } = await startStore({ buttons: [createButton({ url })] });

    await store.dispatch(importButtons([createButton({ url, trustedCertificate })], 'add'));

    expect(selectButtons(store.getState())[0]?.trustedCertificate).toBeNull();
  });
});

describe.each(['replace', 'add'] as const)('a failed write in mode %s', (mode) => {
  async function failImport() {
    const app = await startStore(storedData);
    app.storage.shouldFailWrites = true;
    const isImported = await app.store.dispatch(importButtons(createButtons('B'), mode));
    return { ...app, isImported };
  }

  it('resolves to false', async () => {
    expect((await failImport()).isImported).toBe(false);
  });

  it('leaves the old buttons and results in memory', async () => {
    const { store } = await failImport();

    expect([getLabels(store), selectResult(store.getState(), 'A')]).toEqual([
      ['A'],
      ...storedData.results,
    ]);
  });

  it('leaves the old buttons and results in storage', async () => {
    const store = await restartStore(await failImport());

    expect([getLabels(store), selectResult(store.getState(), 'A')]).toEqual([
      ['A'],
      ...storedData.results,
    ]);
  });
});
