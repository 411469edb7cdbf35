import { createButton } from '../builders';
import type { SceneContext, Scenes } from './Scene';
import { createFailure, createStoredData, HOME_TILES, LONG_LABEL, LONG_URL } from './sceneData';

async function openDashboard({ app }: SceneContext) {
  await app.startApp(createStoredData(HOME_TILES));
}

async function openLongDashboard({ app }: SceneContext) {
  await app.startApp(
    createStoredData([
      [
        {
          label: LONG_LABEL,
          url: LONG_URL,
          method: 'DELETE',
          responseValuePath: 'name',
          confirmBeforeSend: true,
        },
        { responseValue: LONG_LABEL },
        59,
      ],
      [
        { label: 'TV', iconKey: 'television', colorKey: 'red' },
        createFailure('no_connection', 'dns'),
        23 * 60,
      ],
      [
        { label: 'Küche 💡', iconKey: 'unknown', method: 'PATCH' },
        createFailure('invalid', 'invalid_url'),
      ],
      [
        { label: 'W'.repeat(40), iconKey: 'server', method: 'HEAD' },
        createFailure('failed', 'tls'),
        400 * 24 * 60,
      ],
    ]),
  );
}

async function openWithCorruptButtons({ app }: SceneContext) {
  await app.writeStorageRows(new Map(Object.entries({ buttons: '1', 'buttons.0': '{"items":[' })));
  await app.startApp();
}

async function searchDashboard(context: SceneContext, query: string) {
  await openDashboard(context);
  await context.app.pressControl(context.t('dashboard.search'));
  await context.app.getField(context.t('search.placeholder')).fill(query);
}

export const dashboardScenes: Scenes = {
  'dashboard-empty': ({ app }) => app.startApp(),
  dashboard: openDashboard,
  'dashboard-long-text': openLongDashboard,
  async 'dashboard-sending-with-hint'({ app, stub }) {
    await app.startApp({ buttons: [createButton({ url: `${stub.url}/delay/10000` })] });
    await app.getTile('Lamp on').click();
  },
  async 'dashboard-offline'(context) {
    await openDashboard(context);
    await context.app.enableAirplaneMode();
  },
  async 'confirm-send'(context) {
    await openDashboard(context);
    await context.app.getTile('Restart NAS').click();
  },
  async 'confirm-send-long-text'(context) {
    await openLongDashboard(context);
    await context.app.getTile(LONG_LABEL).click();
  },
  async menu(context) {
    await openDashboard(context);
    await context.app.openMenu('Garage door');
  },
  async 'menu-long-text'(context) {
    await openLongDashboard(context);
    await context.app.openMenu(LONG_LABEL);
  },
  async 'delete-button'(context) {
    await openDashboard(context);
    await context.app.selectMenuItem('Garage door', context.t('menu.delete'));
  },
  async toast(context) {
    await openLongDashboard(context);
    await context.app.selectMenuItem(LONG_LABEL, context.t('menu.copyCurl'));
  },
  search: (context) => searchDashboard(context, 'ga'),
  'search-no-match': (context) => searchDashboard(context, 'zebra'),
  async reorder(context) {
    const { app, t } = context;
    await openDashboard(context);
    await app.pressControl(t('dashboard.reorder'));
    const box = await app.getControl('Heating to comfort mode').boundingBox();
    await app.startDrag(
      t('reorder.drag', { label: 'Heating to comfort mode' }),
      (box?.y ?? 0) + 15,
    );
  },
  'storage-load-failed': openWithCorruptButtons,
  async 'storage-choice'(context) {
    await openWithCorruptButtons(context);
    await context.app.pressControl(context.t('dashboard.addButton'));
  },
  async 'storage-start-over'(context) {
    await openWithCorruptButtons(context);
    await context.app.pressControl(context.t('storage.startOver'));
  },
  async 'storage-write-failed'(context) {
    await openDashboard(context);
    await context.app.phone.locator('body').evaluate(() => {
      IDBObjectStore.prototype.put = () => {
        throw new Error('The storage quota is exceeded');
      };
    });
    await context.app.selectMenuItem('Garage door', context.t('menu.duplicate'));
  },
};
