import { readFileSync } from 'node:fs';

import { createButton, createButtons } from '../builders';
import { expect, test } from '../preview/fixtures';

const BACKUP_TEXT = readFileSync('test/fixtures/backup-v1.json', 'utf8');

const BUTTONS = [
  createButton({
    method: 'POST',
    bodyType: 'json',
    body: '{"a": 1}',
    headers: [{ name: 'A', value: 'b' }],
  }),
  createButton({
    auth: { type: 'digest', username: 'admin', password: ' p ' },
    followRedirects: true,
  }),
  createButton({
    responseValuePath: 'relays.0.ison',
    expectedResponseText: 'ison',
    colorKey: 'teal',
  }),
  createButton({
    url: 'https://nas.example/',
    iconKey: 'icon-from-an-older-set',
    trustedCertificate: { origin: 'https://nas.example', sha256Fingerprint: 'ab'.repeat(32) },
  }),
].map((button, position) => ({
  ...button,
  id: `id-${position}`,
  label: `Button ${position}`,
  position,
}));

test('export, Delete all and Replace all restore every field in order', async ({ app }) => {
  await app.startApp({ buttons: BUTTONS });
  await app.pressControl('Settings', 'tab');
  const exportedText = await app.exportBackup();
  await app.pressControl('Delete all buttons');
  await app.pressControl('Continue');
  await app.pressControl('Delete all');
  await expect(app.getText('No buttons to save yet')).toBeVisible();

  await app.chooseFile('Import', exportedText);
  await app.pressControl('Replace all');

  await expect(app.getText('4 buttons imported')).toBeVisible();
  expect(JSON.parse(await app.exportBackup()).buttons).toEqual(BUTTONS);
});

test('Add to existing appends the buttons of the file', async ({ app }) => {
  await app.startApp({ buttons: createButtons('A') });
  await app.pressControl('Settings', 'tab');
  await app.chooseFile('Import', BACKUP_TEXT);
  await expect(app.getText('4 buttons found')).toBeVisible();

  await app.pressControl('Add to existing');

  await app.pressControl('Buttons', 'tab');
  await expect(app.getTiles()).toHaveText([
    /GETA/,
    /Garage door/,
    /Küche 💡/,
    /Build nightly/,
    /Heating off/,
  ]);
});

test('a record without url is reported by index and field, and changes nothing', async ({
  app,
}) => {
  const backup = JSON.parse(BACKUP_TEXT);
  delete backup.buttons[1].url;
  await app.startApp({ buttons: createButtons('A') });
  await app.pressControl('Settings', 'tab');

  await app.chooseFile('Import', JSON.stringify(backup));

  await expect(app.getText('Button “Küche 💡” at index 1, field url')).toBeVisible();
  await app.startApp();
  await expect(app.getTiles()).toHaveText([/GETA/]);
});

test('the Import link of the empty dashboard goes to Settings', async ({ app }) => {
  await app.startApp();

  await app.pressControl('Import');

  await expect(app.getControl('Settings', 'tab')).toHaveAttribute('aria-selected', 'true');
});
