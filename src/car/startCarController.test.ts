import { FakeCarDisplay } from '../../dev/standIns/FakeCarDisplay';
import { createButton, createButtons, createResult } from '../../test/builders';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import type { FakeKeyValueStorage } from '../../test/fakes/FakeKeyValueStorage';
import { seedStorage, type StoredData } from '../../test/seedStorage';
import { restartStore } from '../../test/startStore';
import { waitForLoad, waitForState } from '../../test/waitForState';
import { deleteButton, moveButton } from '../store/buttonsSlice';
import { createAppStore } from '../store/createAppStore';
import { selectResult } from '../store/selectors';
import { sendButton } from '../store/sendButton';
import { updateSettings } from '../store/settingsSlice';
import { startCarController } from './startCarController';

// No test advances these timers: Android stops them while the phone is locked.
jest.useFakeTimers({ now: new Date(2027, 0, 10, 18, 42) });

function launchProcess(storage: FakeKeyValueStorage) {
  const services = createFakeServices(storage);
  const store = createAppStore(services);
  const carDisplay = new FakeCarDisplay();
  startCarController({ store, carDisplay, localeService: services.localeService });
  return { store, storage, carDisplay, sender: services.sender };
}

async function startCar(data: StoredData) {
  const app = launchProcess(await seedStorage(data));
  await waitForLoad(app.store);
  return app;
}

function getRowLabels(carDisplay: FakeCarDisplay) {
  return carDisplay.getSnapshot()?.rows.map(({ label }) => label);
}

it('takes a press from a cold start to a stored result', async () => {
  const app = await startCar({ buttons: createButtons('A') });

  app.carDisplay.pressRow({ buttonId: 'A', isConfirmed: false });
  await waitForState(app.store, (state) => selectResult(state, 'A') !== undefined);

  expect(selectResult((await restartStore(app)).getState(), 'A')?.state).toBe('ok');
});

describe('the list', () => {
  it('holds only the buttons with showInCar', async () => {
    const { carDisplay } = await startCar({
      buttons: [createButton({ showInCar: false }), ...createButtons('B')],
    });

    expect(getRowLabels(carDisplay)).toEqual(['B']);
  });

  it.each([
    { rowLimit: 3, expectedLabels: ['A', 'B', 'C'], expectedOverflowTitle: undefined },
    { rowLimit: 2, expectedLabels: ['A'], expectedOverflowTitle: 'More on phone' },
  ])(
    'fits three buttons in $rowLimit rows',
    async ({ rowLimit, expectedLabels, expectedOverflowTitle }) => {
      const { carDisplay } = await startCar({ buttons: createButtons('A', 'B', 'C') });

      carDisplay.setConnection(rowLimit);

      expect([getRowLabels(carDisplay), carDisplay.getSnapshot()?.overflowRow?.title]).toEqual([
        expectedLabels,
        expectedOverflowTitle,
      ]);
    },
  );

  it('follows a reorder on the phone', async () => {
    const { store, carDisplay } = await startCar({ buttons: createButtons('A', 'B') });

    store.dispatch(moveButton({ fromIndex: 1, toIndex: 0 }));

    expect(getRowLabels(carDisplay)).toEqual(['B', 'A']);
  });

  it('follows the language setting', async () => {
    const { store, carDisplay } = await startCar({});

    store.dispatch(updateSettings({ language: 'de' }));

    expect(carDisplay.getSnapshot()?.emptyMessage).toBe('Keine Buttons fürs Auto markiert');
  });

  it('has its own message after a storage failure', async () => {
    const storage = await seedStorage();
    storage.shouldFailReads = true;
    const { store, carDisplay } = launchProcess(storage);

    await waitForLoad(store);

    expect(carDisplay.getSnapshot()?.emptyMessage).toMatch(/couldn’t be loaded/);
  });

  it('holds no part of the request', async () => {
    const button = createButton({
      url: 'http://secret.example/secret',
      headers: [{ name: 'X-Key', value: 'secret' }],
      auth: { type: 'bearer', token: 'secret' },
      confirmBeforeSend: true,
    });
    const { carDisplay } = await startCar({ buttons: [button] });

    expect(JSON.stringify(carDisplay.getSnapshot())).not.toContain('secret');
  });
});

describe('the status text', () => {
  it('reads Sending… as soon as the row is pressed', async () => {
    const { carDisplay } = await startCar({ buttons: createButtons('A') });

    carDisplay.pressRow({ buttonId: 'A', isConfirmed: false });

    expect(carDisplay.getSnapshot()?.rows[0]?.statusText).toBe('Sending…');
  });

  it.each([
    { finishedAt: new Date(2027, 0, 10, 7, 5), expectedText: 'OK 200 · Opening · 07:05' },
    { finishedAt: new Date(2027, 0, 9, 23, 59), expectedText: 'OK 200 · Opening · 9 Jan, 23:59' },
  ])('reads $expectedText', async ({ finishedAt, expectedText }) => {
    const result = createResult({ finishedAt: finishedAt.toISOString(), responseValue: 'Opening' });

    const { carDisplay } = await startCar({ buttons: [createButton()], results: [result] });

    expect(carDisplay.getSnapshot()?.rows[0]?.statusText).toBe(expectedText);
  });
});

describe('a press sends nothing', () => {
  it.each([
    { name: 'without the required confirmation', fields: { confirmBeforeSend: true } },
    { name: 'for a button that is not in the car', fields: { showInCar: false } },
  ])('$name', async ({ fields }) => {
    const { carDisplay, sender } = await startCar({ buttons: [createButton(fields)] });

    carDisplay.pressRow({ buttonId: 'button-1', isConfirmed: false });

    expect(sender.sentButtons).toEqual([]);
  });

  it('for a deleted button', async () => {
    const { store, carDisplay, sender } = await startCar({ buttons: createButtons('A') });
    store.dispatch(deleteButton('A'));

    carDisplay.pressRow({ buttonId: 'A', isConfirmed: true });

    expect(sender.sentButtons).toEqual([]);
  });

  it('for a button that is already sending', async () => {
    const { store, carDisplay, sender } = await startCar({ buttons: createButtons('A') });
    void store.dispatch(sendButton({ buttonId: 'A', isConfirmed: false }));

    carDisplay.pressRow({ buttonId: 'A', isConfirmed: false });

    expect(sender.sentButtons).toHaveLength(1);
  });

  it('before the buttons are loaded, also not later', async () => {
    const { store, carDisplay, sender } = launchProcess(
      await seedStorage({ buttons: createButtons('A') }),
    );

    carDisplay.pressRow({ buttonId: 'A', isConfirmed: false });
    await waitForLoad(store);

    expect(sender.sentButtons).toEqual([]);
  });
});

describe('publishing', () => {
  it('waits for the stored data', async () => {
    const { carDisplay } = launchProcess(await seedStorage());

    expect(carDisplay.getSnapshot()).toBeNull();
  });

  it('skips a result for a button outside the car list', async () => {
    const { store, carDisplay } = await startCar({ buttons: [createButton({ showInCar: false })] });
    const setSnapshot = jest.spyOn(carDisplay, 'setSnapshot');

    await store.dispatch(sendButton({ buttonId: 'button-1', isConfirmed: false }));

    expect(setSnapshot).not.toHaveBeenCalled();
  });

  it('stops while no car is connected', async () => {
    const { store, carDisplay } = await startCar({ buttons: createButtons('A') });
    carDisplay.setConnection(null);

    store.dispatch(deleteButton('A'));

    expect(carDisplay.getSnapshot()).toBeNull();
  });

  it('repeats an unchanged snapshot after a reconnection', async () => {
    const { carDisplay } = await startCar({ buttons: createButtons('A') });
    carDisplay.setConnection(null);

    carDisplay.setConnection(6);

    expect(getRowLabels(carDisplay)).toEqual(['A']);
  });
});
