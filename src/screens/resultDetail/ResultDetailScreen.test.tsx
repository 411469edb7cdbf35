import { screen } from '@testing-library/react-native';

import { createButton, createResult } from '../../../test/builders';
import { pressControl, renderApp, selectMenuItem } from '../../../test/renderApp';
import type { ActionButton } from '../../models/ActionButton';
import type { LastResult } from '../../models/LastResult';

jest.useFakeTimers();

async function openDetails(
  buttonFields: Partial<ActionButton>,
  resultFields?: Partial<LastResult>,
) {
  const results = resultFields ? [createResult(resultFields)] : [];
  const app = await renderApp({ buttons: [createButton(buttonFields)], results });
  await selectMenuItem('Lamp on', 'Details');
  return app;
}

it('shows the never-sent state', async () => {
  await openDetails({});

  expect(screen.getByText('Not sent yet')).toBeVisible();
});

it('shows the sending state after Send again', async () => {
  const { services } = await openDetails({}, {});
  services.sender.deferResponses();

  await pressControl('Send again');

  expect(screen.getByText('Waiting up to 15 seconds for an answer.')).toBeVisible();
});

it('sends nothing on Send again until a confirmBeforeSend button is confirmed', async () => {
  const { services } = await openDetails({ confirmBeforeSend: true }, {});

  await pressControl('Send again');

  expect(services.sender.sentButtons).toEqual([]);
});

it('masks the password in the request line', async () => {
  await openDetails({ url: 'http://admin:secret@lamp.example/on' });

  expect(screen.getByText('http://admin:••••@lamp.example/on')).toBeVisible();
});

it('copies indented JSON with its numbers unchanged', async () => {
  const { services } = await openDetails({}, { bodyPreview: '{"id":12345678901234567890}' });

  await pressControl('Copy response');

  expect(services.clipboardService.writeText).toHaveBeenCalledWith(
    '{\n  "id": 12345678901234567890\n}',
  );
});

it('states that the preview is truncated', async () => {
  await openDetails({}, { bodyPreview: '{"id":', isPreviewTruncated: true });

  expect(screen.getByText(/^Only the start of the response/)).toBeVisible();
});
