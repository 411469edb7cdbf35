import { createButton } from '../builders';
import { expect, test } from '../preview/fixtures';

test('a fresh install shows the empty state with Add and Import', async ({ app }) => {
  await app.startApp();

  await expect(app.getText('No buttons yet')).toBeVisible();
  await expect(app.getControl('Add button')).toBeVisible();
  await expect(app.getControl('Import')).toBeVisible();
});

test('a fresh install sends a saved GET in three taps', async ({ app, stub }) => {
  await app.startApp();

  await app.pressControl('Add button');
  await expect(app.getField('Label')).toBeFocused();
  await app.page.keyboard.type('Lamp on\n');
  await expect(app.getField('URL')).toBeFocused();
  await app.page.keyboard.type(`${stub.url}/status/200`);
  await app.pressControl('Save');
  await app.getTile('Lamp on').click();

  await expect(app.getTile('Lamp on')).toContainText('OK 200');
});

test('a button and its result survive a reload', async ({ app, stub }) => {
  await app.startApp();
  await app.fillNewButton('Lamp on', `${stub.url}/status/200`);
  await app.pressControl('Save');
  await app.getTile('Lamp on').click();
  await expect(app.getTile('Lamp on')).toContainText('OK 200');

  await app.startApp();

  await expect(app.getTile('Lamp on')).toContainText('OK 200');
});

test('a tile shows Sending… and then OK 200', async ({ app, stub }) => {
  await app.startApp({ buttons: [createButton({ url: `${stub.url}/delay/1500` })] });

  await app.getTile('Lamp on').click();

  await expect(app.getTile('Lamp on')).toContainText('Sending…');
  await expect(app.getTile('Lamp on')).toContainText('OK 200');
});

test('Details lists the duration and the body preview', async ({ app, stub }) => {
  await app.startApp({ buttons: [createButton({ url: `${stub.url}/json` })] });
  await app.getTile('Lamp on').click();

  await app.selectMenuItem('Lamp on', 'Details');

  await expect(app.getText(/^\d+ ms$/)).toBeVisible();
  await expect(app.getText('"temperature": 21.50')).toBeVisible();
});

test('status 503 shows Error 503', async ({ app, stub }) => {
  await app.startApp({ buttons: [createButton({ url: `${stub.url}/status/503` })] });

  await app.getTile('Lamp on').click();

  await expect(app.getTile('Lamp on')).toContainText('Error 503');
});

test('airplane mode shows No Connection and sends nothing', async ({ app, stub }) => {
  await app.startApp({ buttons: [createButton({ url: `${stub.url}/status/200` })] });
  await app.enableAirplaneMode();

  await app.getTile('Lamp on').click();

  await expect(app.getTile('Lamp on')).toContainText('No Connection');
  expect(stub.requests).toEqual([]);
});

test('a 2 s timeout ends a request that takes 10 s', async ({ app, stub }) => {
  await app.startApp({
    buttons: [createButton({ url: `${stub.url}/delay/10000`, timeoutSec: 2 })],
  });

  await app.getTile('Lamp on').click();

  await expect(app.getTile('Lamp on')).toContainText('Timeout');
});

test('a stored ftp URL shows Invalid URL', async ({ app }) => {
  await app.startApp({ buttons: [createButton({ url: 'ftp://x' })] });

  await app.getTile('Lamp on').click();

  await expect(app.getTile('Lamp on')).toContainText('Invalid URL');
});

test('a second tap while sending is ignored', async ({ app, stub }) => {
  await app.startApp({ buttons: [createButton({ url: `${stub.url}/delay/1500` })] });

  await app.getTile('Lamp on').dblclick();

  await expect(app.getTile('Lamp on')).toContainText('OK 200');
  expect(stub.requests).toHaveLength(1);
});

test('a tap on Send while the confirm dialog is appearing is ignored', async ({
  app,
  page,
  stub,
}) => {
  const url = `${stub.url}/status/200`;
  await page.clock.install();
  await app.startApp({ buttons: [createButton({ url, confirmBeforeSend: true })] });
  await page.clock.pauseAt(Date.now() + 60_000);
  await app.getTile('Lamp on').click();

  await app.getControl('Send').click({ force: true });

  await page.clock.resume();
  await app.pressControl('Cancel');
  expect(stub.requests).toEqual([]);
});

for (const { action, expectedStatus, expectedCount } of [
  { action: 'Cancel', expectedStatus: 'Tap to send', expectedCount: 0 },
  { action: 'Send', expectedStatus: 'OK 200', expectedCount: 1 },
]) {
  test(`${action} in the confirm dialog sends ${expectedCount} requests`, async ({ app, stub }) => {
    await app.startApp({
      buttons: [createButton({ url: `${stub.url}/status/200`, confirmBeforeSend: true })],
    });
    await app.getTile('Lamp on').click();

    await app.pressControl(action);

    await expect(app.getTile('Lamp on')).toContainText(expectedStatus);
    expect(stub.requests).toHaveLength(expectedCount);
  });
}
