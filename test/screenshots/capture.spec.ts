import { createI18n, resolveLanguage } from '../../src/localization/i18n';
import { test } from '../preview/fixtures';
import { ALL_SCENES } from '../scenes/allScenes';
import { createStoredData, HOME_TILES } from '../scenes/sceneData';

const OUTPUT_DIRECTORY = 'build/screenshots';
/** Longer than every transition. Reanimated's animations are not visible to Playwright. */
const TRANSITION_TIMEOUT_MS = 700;

for (const [name, showScene] of ALL_SCENES) {
  test(name, async ({ app, page, stub, locale }, { project }) => {
    await showScene({ app, stub, t: createI18n(resolveLanguage('system', locale ?? '')).t });

    await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${project.name}/${name}.png` });
  });
}

test('car', async ({ app, page }, { project }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await app.startApp(createStoredData(HOME_TILES));

  await app.car.screenshot({ path: `${OUTPUT_DIRECTORY}/${project.name}/car.png` });
  await app.car.getByRole('button', { name: 'Front gate' }).click();
  await app.car.screenshot({ path: `${OUTPUT_DIRECTORY}/${project.name}/car-confirm.png` });
});
