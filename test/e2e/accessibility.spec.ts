import { createI18n } from '../../src/localization/i18n';
import { expect, test } from '../preview/fixtures';
import { ALL_SCENES } from '../scenes/allScenes';

/** react-native-web gives every Pressable a tabindex, also a disabled one. */
const CONTROL_SELECTOR = 'button, input, textarea, [tabindex]';

function listUnnamedControls(elements: Element[]): string[] {
  return elements
    .filter((element) => !element.matches('[aria-hidden], [role="presentation"], [role="none"]'))
    .filter(
      (element) =>
        !element.matches(':is([role], input, textarea)[aria-label]:not([aria-label=""])'),
    )
    .map((element) => element.outerHTML.slice(0, 200));
}

for (const [name, showScene] of ALL_SCENES) {
  test(`every control of ${name} has a role and a name`, async ({ app, stub }) => {
    await showScene({ app, stub, t: createI18n('en').t });

    const controls = app.phone.locator(CONTROL_SELECTOR);

    await expect(controls).not.toHaveCount(0);
    expect(await controls.evaluateAll(listUnnamedControls)).toEqual([]);
  });
}
