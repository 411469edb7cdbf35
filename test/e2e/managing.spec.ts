import { createButton, createButtons } from '../builders';
import { expect, test } from '../preview/fixtures';

function createLabels(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `Button ${index}`);
}

test('a dragged order survives a restart', async ({ app }) => {
  await app.startApp({ buttons: createButtons('A', 'B', 'C') });
  await app.pressControl('Reorder');
  const firstRowBox = await app.getControl('A').boundingBox();

  await app.startDrag('Drag C', firstRowBox?.y ?? 0);
  await app.page.mouse.up();
  await expect(app.car.getByRole('button').first()).toHaveAccessibleName(/^C /);
  await app.startApp();

  await expect(app.getTiles()).toHaveText([/GETC/, /GETA/, /GETB/]);
});

test('dragging to the edge scrolls the reorder list to its end', async ({ app }) => {
  await app.startApp({ buttons: createButtons(...createLabels(40)) });
  await app.pressControl('Reorder');
  const tabBarBox = await app.phone.getByRole('tablist').boundingBox();

  await app.startDrag('Drag Button 0', (tabBarBox?.y ?? 0) - 10);

  await expect(app.getControl('Button 39')).toBeInViewport();
});

test('Duplicate inserts the copy after the original', async ({ app }) => {
  await app.startApp({ buttons: createButtons('A', 'B') });

  await app.selectMenuItem('A', 'Duplicate');

  await expect(app.getTiles()).toHaveText([/GETA/, /GETA \(copy\)/, /GETB/]);
});

test('Delete removes the button after a confirmation', async ({ app }) => {
  await app.startApp({ buttons: createButtons('A', 'B') });
  await app.selectMenuItem('A', 'Delete');

  await app.pressControl('Delete');

  await expect(app.getTiles()).toHaveText([/GETB/]);
});

test('Search ignores case and accents', async ({ app }) => {
  await app.startApp({
    buttons: [...createButtons('Garage'), createButton({ label: 'Küche', position: 1 })],
  });
  await app.pressControl('Search');

  await app.getField('Search by label or host').fill('KUCHE');

  await expect(app.getTiles()).toHaveText([/Küche/]);
});

test('the dark theme survives a restart', async ({ app }) => {
  await app.startApp();
  await app.pressControl('Settings', 'tab');
  await app.pressControl('Theme');
  await app.pressControl('Dark', 'radio');

  await app.startApp();

  await expect(app.phone.getByRole('tablist')).toHaveCSS('background-color', 'rgb(0, 0, 0)');
});

test('the grid mounts at most 40 of 5,000 tiles', async ({ app }) => {
  await app.startApp({ buttons: createButtons(...createLabels(5000)) });

  await expect(app.getTile('Button 0')).toBeVisible();

  expect(await app.getTiles().count()).toBeLessThanOrEqual(40);
});
