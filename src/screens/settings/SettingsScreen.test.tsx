import { screen } from '@testing-library/react-native';

import { version } from '../../../package.json';
import { createButtons } from '../../../test/builders';
import { fillField, pressControl, renderApp } from '../../../test/renderApp';
import { getLabels } from '../../../test/startStore';
import { selectDefaultTimeoutSec } from '../../store/selectors';

jest.useFakeTimers();

async function openSettings() {
  const app = await renderApp({ buttons: createButtons('A') });
  await pressControl('Settings', 'tab');
  return app;
}

it.each([
  { text: '45', expectedTimeoutSec: 45 },
  { text: '121', expectedTimeoutSec: 15 },
])(
  'has the default timeout $expectedTimeoutSec after $text is saved',
  async ({ text, expectedTimeoutSec }) => {
    const { store } = await openSettings();
    await pressControl('Default timeout');
    await fillField('Timeout (seconds)', text);

    await pressControl('Save');

    expect(selectDefaultTimeoutSec(store.getState())).toBe(expectedTimeoutSec);
  },
);

it('switches the language at once', async () => {
  await openSettings();
  await pressControl('Language');

  await pressControl('Deutsch', 'radio');

  expect(screen.getByRole('button', { name: 'Sprache' })).toBeVisible();
});

it('keeps the buttons after only the first step of Delete all', async () => {
  const { store } = await openSettings();
  await pressControl('Delete all buttons');

  await pressControl('Continue');

  expect(getLabels(store)).toEqual(['A']);
});

it('shows the package version in About', async () => {
  await openSettings();

  await pressControl('About');

  expect(screen.getByText(`Version ${version}`)).toBeVisible();
});

describe('Export', () => {
  it('shares nothing before the warning is accepted', async () => {
    const { services } = await openSettings();

    await pressControl('Export');

    expect(services.fileService.shareFile).not.toHaveBeenCalled();
  });

  it('reports a failure', async () => {
    const { services } = await openSettings();
    services.fileService.shareFile.mockRejectedValue(new Error('ENOSPC'));
    await pressControl('Export');

    await pressControl('Share');

    expect(screen.getByText(/couldn’t be shared/)).toBeOnTheScreen();
  });
});

describe('Import', () => {
  it('shows no error if the picker is cancelled', async () => {
    await openSettings();

    await pressControl('Import');

    expect(screen.queryByText('Can’t import this file')).toBeNull();
  });

  it('reports a file that cannot be read', async () => {
    const { services } = await openSettings();
    services.fileService.pickFile.mockRejectedValue(new Error('EACCES'));

    await pressControl('Import');

    expect(screen.getByText(/couldn’t be read/)).toBeOnTheScreen();
  });
});
