import { screen } from '@testing-library/react-native';

import { openNewButton, openSavedButton } from '../../../../test/openEditor';
import { fillField, pressControl } from '../../../../test/renderApp';

jest.useFakeTimers();

describe('Paste cURL', () => {
  it('does not read the clipboard before it is tapped', async () => {
    const { services } = await openNewButton();

    expect(services.clipboardService.readText).not.toHaveBeenCalled();
  });

  it('fills the URL from a plain URL and suggests the host as the label', async () => {
    const { services } = await openNewButton();
    services.clipboardService.readText.mockResolvedValue('https://home.example/api/webhook/secret');

    await pressControl('Paste cURL');

    expect(screen.getByLabelText('URL')).toHaveDisplayValue(
      'https://home.example/api/webhook/secret',
    );
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('home.example');
  });

  it('replaces the label that an earlier paste suggested', async () => {
    const { services } = await openSavedButton();
    await fillField('Label', 'lamp.example');
    services.clipboardService.readText.mockResolvedValue('curl http://other.example/');
    await pressControl('Paste cURL');

    await pressControl('Replace');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('other.example');
  });

  it('keeps a filled-in request if the replacement is cancelled', async () => {
    const { services } = await openSavedButton();
    services.clipboardService.readText.mockResolvedValue('curl http://other.example/');
    await pressControl('Paste cURL');

    await pressControl('Cancel');

    expect(screen.getByLabelText('URL')).toHaveDisplayValue('http://lamp.example/on');
  });

  it('counts as a change that Cancel asks about', async () => {
    const { services } = await openNewButton();
    services.clipboardService.readText.mockResolvedValue('curl http://other.example/');
    await pressControl('Paste cURL');

    await pressControl('Cancel');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it.each([
    { command: 'curl -d @body.json http://h/', expectedText: /the file “body.json”/ },
    { command: 'curl -X PROPFIND http://h/', expectedText: /PROPFIND isn’t supported/ },
    { command: 'curl -k https://h/', expectedText: /Test will offer to trust/ },
    { command: 'curl -H "X-Key: $TOKEN" http://h/', expectedText: /Replace \$TOKEN/ },
  ])('explains $command', async ({ command, expectedText }) => {
    const { services } = await openNewButton();
    services.clipboardService.readText.mockResolvedValue(command);

    await pressControl('Paste cURL');

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});
