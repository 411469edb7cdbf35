import type { ActionButton } from '../../src/models/ActionButton';
import type { LastResult } from '../../src/models/LastResult';
import { createButton, createResult } from '../builders';
import type { StoredData } from '../seedStorage';

export const LONG_LABEL = 'Wohnzimmerrollladensteuerung Süd-Ost 2OG';
export const LONG_URL = `https://admin:secret@homeassistant.ground-floor.building-12.example:8123/api/webhook/${'a1b2c3d4'.repeat(8)}?source=phone`;

export type Tile = [
  button: Partial<ActionButton>,
  result?: Partial<LastResult>,
  ageMinutes?: number,
];

export function createFailure(
  state: LastResult['state'],
  failureReason: LastResult['failureReason'],
): Partial<LastResult> {
  return {
    state,
    failureReason,
    httpCode: null,
    wasRequestSent: state === 'timeout',
    durationMs: state === 'timeout' ? 15_002 : 84,
  };
}

export const HOME_TILES: Tile[] = [
  [
    {
      label: 'Garage door',
      url: 'https://home.example/api/garage/open',
      method: 'POST',
      iconKey: 'garage-variant',
      responseValuePath: 'door',
    },
    { responseValue: 'Opening' },
  ],
  [{ label: 'Porch light', iconKey: 'lightbulb-on', colorKey: 'amber' }, {}, 12],
  [{ label: 'Heating to comfort mode', method: 'PUT', iconKey: 'thermometer', colorKey: 'pink' }],
  [
    {
      label: 'Deploy staging',
      url: 'https://ci.example/hooks/staging',
      method: 'POST',
      iconKey: 'rocket-launch',
      colorKey: 'purple',
      showInCar: false,
    },
    {
      state: 'http_error',
      httpCode: 503,
      durationMs: 212,
      bodyPreview: '{"error":"runner_unavailable","queue":3}',
    },
    2,
  ],
  [
    { label: 'Water the lawn', iconKey: 'sprinkler-variant', colorKey: 'teal' },
    createFailure('no_connection', 'connect'),
    60,
  ],
  [
    {
      label: 'Restart NAS',
      url: 'https://nas.example/restart',
      method: 'POST',
      iconKey: 'nas',
      colorKey: 'gray',
      confirmBeforeSend: true,
      showInCar: false,
    },
    createFailure('timeout', 'timeout'),
    3 * 24 * 60,
  ],
  [
    {
      label: 'Front gate',
      method: 'POST',
      iconKey: 'gate',
      colorKey: 'green',
      confirmBeforeSend: true,
    },
    { httpCode: 204 },
    300,
  ],
];

export function createStoredData(tiles: Tile[]): StoredData {
  const buttons = tiles.map(([fields], position) =>
    createButton({ ...fields, id: `id-${position}`, position }),
  );
  const results = tiles.flatMap(([, fields, ageMinutes = 0], position) => {
    const finishedAt = new Date(Date.now() - ageMinutes * 60_000).toISOString();
    return fields ? [createResult({ ...fields, buttonId: `id-${position}`, finishedAt })] : [];
  });
  return { buttons, results, settings: { hasSeenMenuHint: true } };
}
