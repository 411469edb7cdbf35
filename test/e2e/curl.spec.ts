import { createButton } from '../builders';
import { expect, test } from '../preview/fixtures';

test('a copied cURL command is sent in four taps', async ({ app, stub }) => {
  await app.startApp();
  await app.writeClipboard(`curl -H 'X-Room: hall' --json '{"on":true}' ${stub.url}/status/200`);

  await app.pressControl('Add button');
  await app.pressControl('Paste cURL');
  await expect(app.getField('Label')).toHaveValue('127.0.0.1');
  await app.pressControl('Save');
  await app.getTile('127.0.0.1').click();

  await expect(app.getTile('127.0.0.1')).toContainText('OK 200');
  expect(stub.requests).toMatchObject([
    {
      method: 'POST',
      body: '{"on":true}',
      headers: expect.arrayContaining([{ name: 'X-Room', value: 'hall' }]),
    },
  ]);
});

test('a confirmed paste replaces the header rows on screen', async ({ app }) => {
  const headers = [
    { name: 'A', value: '1' },
    { name: 'B', value: '2' },
  ];
  await app.startApp({ buttons: [createButton({ headers })] });
  await app.writeClipboard(`curl -H 'C: 3' http://lamp.example/`);
  await app.selectMenuItem('Lamp on', 'Edit');
  await app.pressControl('Advanced');
  await app.pressControl('Paste cURL');

  await app.pressControl('Replace');

  await expect(app.phone.getByRole('textbox', { name: /^Header \d+ name$/ })).toHaveValue('C');
});

test('Copy as cURL puts the command on the clipboard', async ({ app }) => {
  await app.startApp({ buttons: [createButton()] });

  await app.selectMenuItem('Lamp on', 'Copy as cURL');

  await expect(app.getText('cURL command copied')).toBeVisible();
  expect(await app.page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^curl .*http:\/\/lamp\.example\/on/s,
  );
});
