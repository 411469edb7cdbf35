import { expect, test } from '../preview/fixtures';

test('a sample button reaches the stub and appears in its request log', async ({ app, page }) => {
  await app.startApp();
  await page.getByRole('button', { name: 'Load sample buttons' }).click();

  await app.getTile('Deploy staging').click();

  await expect(page.getByRole('region', { name: 'Stub requests' })).toContainText(
    'POST /status/503',
  );
});

test('a narrow window shows only the app', async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 844 });

  await app.startApp();

  await expect(app.car).toBeHidden();
});
