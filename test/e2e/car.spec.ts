import { createButton, createButtons } from '../builders';
import { expect, test } from '../preview/fixtures';

test('only the button with Show in car is listed, and a tap shows OK on its row', async ({
  app,
  stub,
}) => {
  const url = `${stub.url}/status/200`;
  await app.startApp({
    buttons: [createButton({ url }), createButton({ id: 'B', label: 'B', url, showInCar: false })],
  });
  const rows = app.car.getByRole('button');
  await expect(rows).toHaveText([/Lamp on/]);

  await rows.click();

  await expect(rows).toContainText(/OK 200 · \d\d:\d\d/);
});

test('a car result shows on the phone’s tile', async ({ app, stub }) => {
  await app.startApp({ buttons: [createButton({ url: `${stub.url}/status/503` })] });

  await app.car.getByRole('button', { name: 'Lamp on' }).click();

  await expect(app.getTile('Lamp on')).toContainText('Error 503');
});

for (const { action, expectedStatus, expectedCount } of [
  { action: 'Send', expectedStatus: 'OK 200', expectedCount: 1 },
  { action: 'Cancel', expectedStatus: 'Tap to send', expectedCount: 0 },
]) {
  test(`${action} on the car’s confirm screen sends ${expectedCount} requests`, async ({
    app,
    stub,
  }) => {
    await app.startApp({
      buttons: [createButton({ url: `${stub.url}/status/200`, confirmBeforeSend: true })],
    });
    const row = app.car.getByRole('button', { name: 'Lamp on' });
    await row.click();

    await app.car.getByRole('button', { name: action, exact: true }).click();

    await expect(row).toContainText(expectedStatus);
    expect(stub.requests).toHaveLength(expectedCount);
  });
}

test('a row shows No Connection while the phone is offline', async ({ app, stub }) => {
  await app.startApp({ buttons: [createButton({ url: `${stub.url}/status/200` })] });
  await app.enableAirplaneMode();

  await app.car.getByRole('button').click();

  await expect(app.car.getByRole('button')).toContainText('No Connection');
  expect(stub.requests).toEqual([]);
});

test('a list over the row limit ends with More on phone', async ({ app }) => {
  await app.startApp({ buttons: createButtons('A', 'B', 'C', 'D') });

  await app.page.getByLabel('Row limit').fill('3');

  await expect(app.car.getByRole('button')).toHaveCount(2);
  await expect(app.car).toContainText('More on phone');
});

test('turning off Show in car on the phone empties the list', async ({ app }) => {
  await app.startApp({ buttons: [createButton()] });
  await app.selectMenuItem('Lamp on', 'Edit');
  await app.pressControl('Advanced');
  await app.pressControl('Show in car', 'switch');

  await app.pressControl('Save');

  await expect(app.car).toContainText('No buttons marked for car');
});
