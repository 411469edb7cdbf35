import { createButton, createButtons, createFields } from '../../test/builders';
import { startStore } from '../../test/startStore';
import { deleteButton, replaceAllButtons } from './buttonsSlice';
import { saveButton } from './buttonThunks';
import type { AppStore } from './createAppStore';
import { selectResult } from './selectors';
import { sendButton } from './sendButton';

function tapButton(store: AppStore, buttonId: string, isConfirmed = false) {
  return store.dispatch(sendButton({ buttonId, isConfirmed }));
}

it('sends once for two taps in one tick', async () => {
  const { store, services } = await startStore({ buttons: createButtons('A') });

  await Promise.all([tapButton(store, 'A'), tapButton(store, 'A')]);

  expect(services.sender.sentButtons).toHaveLength(1);
});

it('sends another button while one is in flight', async () => {
  const { store, services } = await startStore({ buttons: createButtons('A', 'B') });
  services.sender.deferResponses();

  void tapButton(store, 'A');
  void tapButton(store, 'B');

  expect(services.sender.sentButtons.map(({ id }) => id)).toEqual(['A', 'B']);
});

it.each([
  { isConfirmed: false, expectedCount: 0 },
  { isConfirmed: true, expectedCount: 1 },
])(
  'sends $expectedCount requests for a confirmBeforeSend button if isConfirmed is $isConfirmed',
  async ({ isConfirmed, expectedCount }) => {
    const buttons = [createButton({ id: 'A', confirmBeforeSend: true })];
    const { store, services } = await startStore({ buttons });

    await tapButton(store, 'A', isConfirmed);

    expect(services.sender.sentButtons).toHaveLength(expectedCount);
  },
);

describe('a request in flight', () => {
  async function changeWhileSending(changeButton: (store: AppStore) => void) {
    const { store, services } = await startStore({ buttons: createButtons('A') });
    const releaseResponses = services.sender.deferResponses();
    const sending = tapButton(store, 'A');
    changeButton(store);
    releaseResponses();
    await sending;
    return selectResult(store.getState(), 'A');
  }

  function editButton(store: AppStore, overrides: Parameters<typeof createFields>[0]) {
    store.dispatch(
      saveButton({ buttonId: 'A', fields: createFields(overrides), trustChange: null }),
    );
  }

  it('drops the result of a deleted button', async () => {
    expect(await changeWhileSending((store) => store.dispatch(deleteButton('A')))).toBeUndefined();
  });

  it('drops the result of a button that an import replaced under the same id', async () => {
    const replaceAction = replaceAllButtons({ buttons: createButtons('A'), results: {} });

    expect(await changeWhileSending((store) => store.dispatch(replaceAction))).toBeUndefined();
  });

  it('drops the result after the URL is edited', async () => {
    const result = await changeWhileSending((store) =>
      editButton(store, { url: 'http://b.example/' }),
    );

    expect(result).toBeUndefined();
  });

  it.each([{ label: 'Renamed' }, { timeoutSec: 60 }])(
    'keeps the result after the edit %j',
    async (fields) => {
      const result = await changeWhileSending((store) => editButton(store, fields));

      expect(result?.state).toBe('ok');
    },
  );
});
