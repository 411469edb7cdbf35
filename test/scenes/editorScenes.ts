import type { ActionButton } from '../../src/models/ActionButton';
import type { SceneContext, Scenes } from './Scene';
import { createStoredData, LONG_LABEL, LONG_URL } from './sceneData';

const GARAGE_FIELDS: Partial<ActionButton> = {
  label: 'Garage door',
  url: 'https://home.example/api/garage/open',
  method: 'POST',
  iconKey: 'garage-variant',
  headers: [{ name: 'X-Source', value: 'phone' }],
  bodyType: 'json',
  body: '{\n  "door": "main"\n}',
};
const TRUSTED_CERTIFICATE = {
  origin: 'https://home.example',
  sha256Fingerprint: '3fa91c07'.repeat(8),
};

/** Opens the editor on the garage button with `overrides`, and presses each named control. */
async function openEditor(
  { app, t }: SceneContext,
  overrides: Partial<ActionButton>,
  ...controlNames: string[]
) {
  const fields = { ...GARAGE_FIELDS, ...overrides };
  await app.startApp(createStoredData([[fields]]));
  await app.selectMenuItem(fields.label ?? '', t('menu.edit'));
  for (const name of controlNames) {
    await app.pressControl(name);
  }
}

async function openNewButton({ app, t }: SceneContext, ...controlNames: string[]) {
  await app.startApp();
  for (const name of [t('dashboard.addButton'), ...controlNames]) {
    await app.pressControl(name);
  }
}

async function runTest(context: SceneContext, url: string, ...controlNames: string[]) {
  await openEditor(context, { url }, ...controlNames, context.t('editor.test'));
  await context.app.getText(/^\d+ ms$/).waitFor();
}

async function pasteCommand(context: SceneContext, command: string) {
  await openNewButton(context);
  await context.app.writeClipboard(command);
  await context.app.pressControl(context.t('curl.paste'));
}

async function searchIcons(context: SceneContext, query: string) {
  await openEditor(context, { colorKey: 'purple' }, context.t('editor.icon'));
  await context.app.getField(context.t('iconPicker.search')).fill(query);
}

export const editorScenes: Scenes = {
  'editor-new': (context) => openNewButton(context),
  'editor-errors': (context) => openNewButton(context, context.t('common.save')),
  'editor-long-text': (context) => openEditor(context, { label: LONG_LABEL, url: LONG_URL }),
  'editor-body-error': (context) =>
    openEditor(context, { body: '{\n  "door": "main",\n}' }, context.t('common.save')),
  async 'editor-advanced-get'(context) {
    await openNewButton(context, context.t('editor.advanced'), context.t('editor.addHeader'));
    await context.app.getField(context.t('editor.timeout')).scrollIntoViewIfNeeded();
  },
  async 'editor-advanced-end'(context) {
    const fields = { responseValuePath: 'door', trustedCertificate: TRUSTED_CERTIFICATE };
    await openEditor(context, fields, context.t('editor.advanced'));
    await context.app.getControl(context.t('certificate.trusted')).scrollIntoViewIfNeeded();
  },
  async 'editor-discard'(context) {
    await openNewButton(context);
    await context.app.getField(context.t('editor.label')).fill('Lamp');
    await context.app.pressControl(context.t('common.cancel'));
  },
  'test-sending': (context) =>
    openEditor(context, { url: `${context.stub.url}/delay/10000` }, context.t('editor.test')),
  'test-ok': (context) => runTest(context, `${context.stub.url}/json`),
  'test-redirect': (context) => runTest(context, `${context.stub.url}/redirect?to=/login`),
  'test-untrusted': (context) => runTest(context, `${context.stub.secureUrl}/json`),
  async 'certificate-review'(context) {
    await runTest(context, `${context.stub.secureUrl}/json`);
    await context.app.pressControl(context.t('certificate.review'));
  },
  'certificate-trusted': (context) =>
    openEditor(
      context,
      { trustedCertificate: TRUSTED_CERTIFICATE },
      context.t('editor.advanced'),
      context.t('certificate.trusted'),
    ),
  'authentication-none': (context) =>
    openEditor(context, {}, context.t('editor.advanced'), context.t('auth.title')),
  'authentication-digest': (context) =>
    openEditor(
      context,
      { auth: { type: 'digest', username: 'admin', password: 'secret' } },
      context.t('editor.advanced'),
      context.t('auth.title'),
    ),
  'authentication-conflict': (context) =>
    openEditor(
      context,
      {
        auth: { type: 'bearer', token: 'secret' },
        headers: [{ name: 'Authorization', value: 'a' }],
      },
      context.t('editor.advanced'),
      context.t('auth.title'),
    ),
  response: (context) =>
    openEditor(context, {}, context.t('editor.advanced'), context.t('response.title')),
  async 'response-picker'(context) {
    const { app, stub, t } = context;
    await runTest(context, `${stub.url}/json`, t('editor.advanced'), t('response.title'));
    await app.pressControl(t('response.pickField'));
  },
  'curl-pasted': (context) =>
    pasteCommand(context, `curl --json '{"on":true}' http://strip.example/json/state`),
  'curl-notices': (context) =>
    pasteCommand(context, 'curl -k --retry 3 -H "X-Key: $TOKEN" https://nas.example/'),
  'curl-error': (context) => pasteCommand(context, 'curl -d @body.json http://lamp.example/'),
  async 'curl-replace'(context) {
    await openEditor(context, {});
    await context.app.writeClipboard('curl http://lamp.example/');
    await context.app.pressControl(context.t('curl.paste'));
  },
  'icon-picker': (context) => openEditor(context, {}, context.t('editor.icon')),
  'icon-picker-search': (context) => searchIcons(context, 'garage'),
  'icon-picker-no-match': (context) => searchIcons(context, 'xyzzy'),
};
