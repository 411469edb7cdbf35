import {
  createDefaultFields,
  type ActionButton,
  type ButtonFields,
} from '../src/models/ActionButton';
import type { LastResult } from '../src/models/LastResult';
import { DEFAULT_SETTINGS } from '../src/models/Settings';

const TIMESTAMP = '2027-01-02T09:00:00.000Z';

export function createButton(overrides: Partial<ActionButton> = {}): ActionButton {
  return {
    ...createDefaultFields(DEFAULT_SETTINGS.defaultTimeoutSec),
    id: 'button-1',
    label: 'Lamp on',
    url: 'http://lamp.example/on',
    position: 0,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function createResult(overrides: Partial<LastResult> = {}): LastResult {
  return {
    buttonId: 'button-1',
    state: 'ok',
    httpCode: 200,
    durationMs: 84,
    bodyPreview: '',
    finishedAt: TIMESTAMP,
    failureReason: null,
    wasRequestSent: true,
    redirectUrl: null,
    responseValue: null,
    ...overrides,
  };
}

/** Returns buttons in order, whose ids equal their labels. */
export function createButtons(...labels: string[]): ActionButton[] {
  return labels.map((label, position) => createButton({ id: label, label, position }));
}

export function createFields(overrides: Partial<ButtonFields> = {}): ButtonFields {
  const { id, position, createdAt, updatedAt, ...fields } = createButton(overrides);
  return fields;
}
