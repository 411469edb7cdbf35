import { createButton, createButtons } from '../builders';
import { expect, test } from '../preview/fixtures';

test('Save adds an idle tile with its method badge', async ({ app }) => {
  await app.startApp();
  await app.fillNewButton('Lamp on', 'http://192.168.1.20/on');
  await app.pressControl('POST', 'radio');

  await app.pressControl('Save');

  await expect(app.getTiles()).toHaveAccessibleName('Lamp on, POST, Tap to send');
});

test('an ftp URL blocks Save with an inline error', async ({ app }) => {
  await app.startApp();
  await app.fillNewButton('Lamp on', 'ftp://x');

  await app.pressControl('Save');

  await expect(app.getText('The URL must start with http:// or https://.')).toBeVisible();
  await expect(app.getField('URL')).toBeFocused();
});

test('an error under Advanced opens it and takes the focus', async ({ app }) => {
  await app.startApp({ buttons: [createButton({ method: 'POST', bodyType: 'json', body: '{' })] });
  await app.selectMenuItem('Lamp on', 'Edit');

  await app.pressControl('Save');

  await expect(app.getField('Body')).toBeFocused();
});

test('an error below the body field is scrolled into view', async ({ app }) => {
  const headers = [{ name: 'A', value: '1' }];
  await app.startApp({
    buttons: [createButton({ method: 'POST', headers, bodyType: 'json', body: '{' })],
  });
  await app.selectMenuItem('Lamp on', 'Edit');

  await app.pressControl('Save');

  await expect(app.getText('This isn’t valid JSON.')).toBeInViewport();
});

test('an error in Authentication opens that screen and takes the focus', async ({ app }) => {
  await app.startApp({ buttons: [createButton({ auth: { type: 'bearer', token: '' } })] });
  await app.selectMenuItem('Lamp on', 'Edit');

  await app.pressControl('Save');

  await expect(app.getField('Token')).toBeFocused();
});

test('Test sends the typed headers and body', async ({ app, stub }) => {
  await app.startApp();
  await app.fillNewButton('Lamp on', `${stub.url}/status/200`);
  await app.pressControl('PUT', 'radio');
  await app.pressControl('Advanced');
  await app.pressControl('Add header');
  await app.getField('Header 1 name').fill(' X-Source ');
  await app.getField('Header 1 value').fill('phone');
  await app.pressControl('JSON', 'radio');
  await app.getField('Body').fill('{"on": true}');

  await app.pressControl('Test');

  await expect(app.getText('OK 200')).toBeVisible();
  expect(stub.requests).toMatchObject([
    {
      method: 'PUT',
      body: '{"on": true}',
      headers: expect.arrayContaining([{ name: 'X-Source', value: 'phone' }]),
    },
  ]);
});

test('removing a header row keeps the rows after it', async ({ app }) => {
  const headers = [
    { name: 'A', value: '1' },
    { name: 'B', value: '2' },
  ];
  await app.startApp({ buttons: [createButton({ headers })] });
  await app.selectMenuItem('Lamp on', 'Edit');
  await app.pressControl('Advanced');

  await app.pressControl('Remove header 1');

  await expect(app.getField('Header 1 name')).toHaveValue('B');
  await expect(app.getField('Header 2 name')).toBeHidden();
});

test('Discard leaves the editor without saving', async ({ app }) => {
  await app.startApp();
  await app.fillNewButton('Lamp on', 'http://lamp.example/');
  await app.pressControl('Cancel');

  await app.pressControl('Discard');

  await expect(app.getText('No buttons yet')).toBeVisible();
});

test('a searched icon returns to the editor as the selection', async ({ app }) => {
  await app.startApp();
  await app.pressControl('Add button');
  await app.pressControl('Icon');
  await app.getField('Search icons').fill('zodiac');

  await app.pressControl('Zodiac virgo');

  await expect(app.getControl('Icon')).toContainText('Zodiac virgo, blue');
});

test('a color survives Back from the icon picker', async ({ app }) => {
  await app.startApp();
  await app.pressControl('Add button');
  await app.pressControl('Icon');
  await app.pressControl('teal', 'radio');

  await app.pressControl('Back');

  await expect(app.getControl('Icon')).toContainText('Lightning bolt, teal');
});

test('a new button is scrolled into view in a long list', async ({ app }) => {
  await app.startApp({
    buttons: createButtons(...Array.from({ length: 40 }, (_, index) => `B${index}`)),
  });
  await app.fillNewButton('Lamp on', 'http://lamp.example/');

  await app.pressControl('Save');

  await expect(app.getTile('Lamp on')).toBeInViewport();
});
