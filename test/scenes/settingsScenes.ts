import { readFileSync } from 'node:fs';

import type { SceneContext, Scenes } from './Scene';
import { createStoredData, HOME_TILES } from './sceneData';

const BACKUP_TEXT = readFileSync('test/fixtures/backup-v1.json', 'utf8');

async function openSettings({ app, t }: SceneContext, ...controlNames: string[]) {
  await app.startApp(createStoredData(HOME_TILES));
  await app.pressControl(t('tabs.settings'), 'tab');
  for (const name of controlNames) {
    await app.pressControl(name);
  }
}

async function importFile(context: SceneContext, text: string) {
  await openSettings(context);
  await context.app.chooseFile(context.t('import.title'), text);
  await context.app.phone.getByRole('dialog').waitFor();
}

export const settingsScenes: Scenes = {
  settings: (context) => openSettings(context),
  async 'settings-without-buttons'({ app, t }) {
    await app.startApp();
    await app.pressControl(t('tabs.settings'), 'tab');
  },
  'settings-timeout': (context) => openSettings(context, context.t('settings.defaultTimeout')),
  'settings-theme': (context) => openSettings(context, context.t('settings.theme')),
  'settings-language': (context) => openSettings(context, context.t('settings.language')),
  'export-warning': (context) => openSettings(context, context.t('export.title')),
  'import-summary': (context) => importFile(context, BACKUP_TEXT),
  'import-error': (context) =>
    importFile(context, BACKUP_TEXT.replace('confirmBeforeSend', 'confirmBeforSend')),
  'delete-all-warning': (context) => openSettings(context, context.t('deleteAll.title')),
  'delete-all-confirmation': (context) =>
    openSettings(context, context.t('deleteAll.title'), context.t('deleteAll.continue')),
  about: (context) => openSettings(context, context.t('about.title')),
  license: (context) => openSettings(context, context.t('about.title'), 'Inter'),
};
