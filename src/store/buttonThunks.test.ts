import fc from 'fast-check';

import { PROPERTY_PARAMETERS } from '../../test/arbitraries';
import { createButton, createButtons, createFields, createResult } from '../../test/builders';
import { getLabels, startStore } from '../../test/startStore';
import type { ButtonFields } from '../models/ActionButton';
import type { TrustChange } from '../models/certificateTrust';
import { deleteButton, moveButton } from './buttonsSlice';
import { deleteAllButtons, duplicateButton, saveButton } from './buttonThunks';
import type { AppStore } from './createAppStore';
import { selectButtons, selectResult } from './selectors';

function saveFields(
  store: AppStore,
  buttonId: string | undefined,
  overrides: Partial<ButtonFields>,
  trustChange: TrustChange | null = null,
) {
  store.dispatch(saveButton({ buttonId, fields: createFields(overrides), trustChange }));
}

describe('ordering', () => {
  it('appends a new button', async () => {
    const { store } = await startStore({ buttons: createButtons('A') });

    saveFields(store, undefined, { label: 'B' });

    expect(getLabels(store)).toEqual(['A', 'B']);
  });

  it('inserts a duplicate after its original', async () => {
    const { store } = await startStore({ buttons: createButtons('A', 'B') });

    store.dispatch(duplicateButton('A', ' (copy)'));

    expect(getLabels(store)).toEqual(['A', 'A (copy)', 'B']);
  });

  it('cuts the label of a duplicate by code point to keep the suffix', async () => {
    const { store } = await startStore({ buttons: [createButton({ label: '💡'.repeat(40) })] });

    store.dispatch(duplicateButton('button-1', ' (copy)'));

    expect(getLabels(store)[1]).toBe(`${'💡'.repeat(33)} (copy)`);
  });

  it.each([
    { fromIndex: 2, toIndex: 0, expectedLabels: ['C', 'A', 'B'] },
    { fromIndex: 0, toIndex: 2, expectedLabels: ['B', 'C', 'A'] },
  ])('moves index $fromIndex to $toIndex', async ({ fromIndex, toIndex, expectedLabels }) => {
    const { store } = await startStore({ buttons: createButtons('A', 'B', 'C') });

    store.dispatch(moveButton({ fromIndex, toIndex }));

    expect(getLabels(store)).toEqual(expectedLabels);
  });

  it('keeps positions 0..n-1 through any sequence of edits', async () => {
    const editArbitrary = fc.tuple(
      fc.constantFrom('add', 'update', 'duplicate', 'delete', 'move'),
      fc.nat(7),
      fc.nat(7),
    );

    await fc.assert(
      fc.asyncProperty(fc.array(editArbitrary, { maxLength: 20 }), async (edits) => {
        const { store } = await startStore({ buttons: createButtons('A', 'B', 'C') });
        for (const [type, fromIndex, toIndex] of edits) {
          const buttonId = selectButtons(store.getState())[fromIndex]?.id ?? 'unknown';
          const editsByType = {
            add: () => saveFields(store, undefined, {}),
            update: () => saveFields(store, buttonId, {}),
            duplicate: () => store.dispatch(duplicateButton(buttonId, ' (copy)')),
            delete: () => store.dispatch(deleteButton(buttonId)),
            move: () => store.dispatch(moveButton({ fromIndex, toIndex })),
          };
          editsByType[type]();
        }
        const positions = selectButtons(store.getState()).map(({ position }) => position);
        expect(positions).toEqual([...positions.keys()]);
      }),
      PROPERTY_PARAMETERS,
    );
  });
});

describe('the last result', () => {
  const storedData = { buttons: [createButton()], results: [createResult()] };

  it('is removed with its button', async () => {
    const { store } = await startStore(storedData);

    store.dispatch(deleteButton('button-1'));

    expect(selectResult(store.getState(), 'button-1')).toBeUndefined();
  });

  it('is cleared when the request is edited', async () => {
    const { store } = await startStore(storedData);

    saveFields(store, 'button-1', { method: 'POST' });

    expect(selectResult(store.getState(), 'button-1')).toBeUndefined();
  });

  it('stays when the icon is edited', async () => {
    const { store } = await startStore(storedData);

    saveFields(store, 'button-1', { iconKey: 'gate' });

    expect(selectResult(store.getState(), 'button-1')).toEqual(createResult());
  });
});

it('deletes cached export files with all buttons', async () => {
  const { store, services } = await startStore({ buttons: createButtons('A') });

  await store.dispatch(deleteAllButtons());

  expect(services.fileService.deleteCachedFiles).toHaveBeenCalledTimes(1);
});

describe('certificate trust', () => {
  const origin = 'https://nas.example:8006';
  const certificate = { origin, sha256Fingerprint: 'ab'.repeat(32) };
  const url = `${origin}/restart`;

  function getCertificates(store: AppStore) {
    return selectButtons(store.getState()).map((button) => button.trustedCertificate);
  }

  it('is written to all buttons on the origin and to no other', async () => {
    const buttons = [
      createButton({ url }),
      createButton({ id: 'other', url: 'https://nas.example/' }),
    ];
    const { store } = await startStore({ buttons });

    saveFields(store, undefined, { url }, certificate);

    expect(getCertificates(store)).toEqual([certificate, null, certificate]);
  });

  it('is inherited by a new button on the origin', async () => {
    const { store } = await startStore({
      buttons: [createButton({ url, trustedCertificate: certificate })],
    });

    saveFields(store, undefined, { url });

    expect(getCertificates(store)).toEqual([certificate, certificate]);
  });

  it('is removed from all buttons on the origin', async () => {
    const buttons = ['A', 'B'].map((id) =>
      createButton({ id, url, trustedCertificate: certificate }),
    );
    const { store } = await startStore({ buttons });

    saveFields(store, 'A', { url }, { origin, sha256Fingerprint: null });

    expect(getCertificates(store)).toEqual([null, null]);
  });

  it('is removed from the other buttons even if the edited one then moves away', async () => {
    const buttons = ['A', 'B'].map((id) =>
      createButton({ id, url, trustedCertificate: certificate }),
    );
    const { store } = await startStore({ buttons });

    saveFields(store, 'A', { url: 'https://other.example/' }, { origin, sha256Fingerprint: null });

    expect(getCertificates(store)).toEqual([null, null]);
  });

  it('is dropped from a button that moves to another origin', async () => {
    const { store } = await startStore({
      buttons: [createButton({ url, trustedCertificate: certificate })],
    });

    saveFields(store, 'button-1', { url: 'https://other.example/' });

    expect(getCertificates(store)).toEqual([null]);
  });

  it('does not reach an existing button through an unrelated edit', async () => {
    const buttons = [
      createButton({ url }),
      createButton({ id: 'imported', url, trustedCertificate: certificate }),
    ];
    const { store } = await startStore({ buttons });

    saveFields(store, 'button-1', { url, label: 'Renamed' });

    expect(getCertificates(store)).toEqual([null, certificate]);
  });
});
