import type { LastResult } from '../../src/models/LastResult';
import type { SceneContext, Scenes } from './Scene';
import {
  createFailure,
  createStoredData,
  HOME_TILES,
  LONG_LABEL,
  LONG_URL,
  type Tile,
} from './sceneData';

const CHANGED_CERTIFICATE: Partial<LastResult> = {
  ...createFailure('failed', 'tls'),
  untrustedCertificate: {
    origin: 'https://homeassistant.ground-floor.building-12.example:8123',
    subject: 'CN=pve.building-12.example, O=Proxmox Virtual Environment, OU=PVE Cluster Node',
    expiresAt: '2028-11-30T12:00:00.000Z',
    sha256Fingerprint: '3fa91c07'.repeat(8),
    hasChanged: true,
  },
};

async function openDetails({ app, t }: SceneContext, tile: Tile) {
  await app.startApp(createStoredData([tile]));
  await app.selectMenuItem(tile[0].label ?? 'Lamp on', t('menu.details'));
}

export const detailScenes: Scenes = {
  details: (context) => openDetails(context, HOME_TILES[3] as Tile),
  'details-never-sent': (context) => openDetails(context, [{ label: LONG_LABEL, url: LONG_URL }]),
  async 'details-sending'(context) {
    await openDetails(context, [{ url: `${context.stub.url}/delay/10000` }, {}]);
    await context.app.pressControl(context.t('details.sendAgain'));
  },
  'details-value': (context) =>
    openDetails(context, [{}, { responseValue: 'Opening', bodyPreview: '{"door":"Opening"}' }]),
  'details-truncated': (context) =>
    openDetails(context, [
      { responseValuePath: 'door' },
      {
        bodyPreview: '{"log":["started","listening',
        isPreviewTruncated: true,
        responseValueError: 'incomplete',
      },
    ]),
  'details-binary': (context) =>
    openDetails(context, [{}, { binaryBody: { byteCount: 512 } }, 3000]),
  'details-timeout': (context) => openDetails(context, [{}, createFailure('timeout', 'timeout')]),
  'details-redirect': (context) =>
    openDetails(context, [
      {},
      {
        state: 'http_error',
        httpCode: 302,
        redirectError: 'disabled',
        redirectUrl: 'https://lamp.example/login',
      },
    ]),
  'details-certificate-changed': (context) =>
    openDetails(context, [{ url: LONG_URL }, CHANGED_CERTIFICATE]),
  async 'certificate-changed'(context) {
    await openDetails(context, [{ url: LONG_URL }, CHANGED_CERTIFICATE]);
    await context.app.pressControl(context.t('certificate.review'));
  },
};
