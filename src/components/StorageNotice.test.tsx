import { screen } from '@testing-library/react-native';

import { createButtons } from '../../test/builders';
import { pressControl, renderApp, renderAppOnStorage, selectMenuItem } from '../../test/renderApp';
import { seedStorage } from '../../test/seedStorage';
import { getLabels, restartStore } from '../../test/startStore';

jest.useFakeTimers();

const CORRUPT_TEXT = '{"items":[';

async function renderWithCorruptButtons() {
  const storage = await seedStorage();
  storage.rows.set('buttons.0', CORRUPT_TEXT);
  return renderAppOnStorage(storage);
}

it.each(['Try again', 'Start over'])(
  '%s loads the buttons after a temporary read error',
  async (name) => {
    const storage = await seedStorage({ buttons: createButtons('A') });
    storage.shouldFailReads = true;
    const { store } = await renderAppOnStorage(storage);
    storage.shouldFailReads = false;

    await pressControl(name);

    expect(getLabels(store)).toEqual(['A']);
  },
);

it.each(['Add button', 'Import'])('%s leads to the recovery choice', async (name) => {
  await renderWithCorruptButtons();

  await pressControl(name);

  expect(
    screen.getByRole('heading', { name: 'Your buttons couldn’t be loaded' }),
  ).toBeOnTheScreen();
});

it('offers to share the raw text before starting over', async () => {
  const { services } = await renderWithCorruptButtons();
  await pressControl('Start over');

  await pressControl('Share stored text');

  expect(services.fileService.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ text: CORRUPT_TEXT }),
  );
});

it('overwrites the unreadable buttons only after the confirmation', async () => {
  const { storage } = await renderWithCorruptButtons();
  await pressControl('Start over');
  expect(storage.rows.get('buttons.0')).toBe(CORRUPT_TEXT);

  await pressControl('Erase and start over');

  expect(storage.rows.get('buttons.0')).toBe('{"schemaVersion":1,"items":[]}');
});

it('saves the current state on Try again after a failed write', async () => {
  const app = await renderApp({ buttons: createButtons('A') });
  app.storage.shouldFailWrites = true;
  await selectMenuItem('A', 'Duplicate');
  app.storage.shouldFailWrites = false;

  await pressControl('Try again');

  expect(getLabels(await restartStore(app))).toEqual(['A', 'A (copy)']);
});
