import { z } from 'zod';

import { BODY_TYPES, COLOR_KEYS, HTTP_METHODS } from '../../models/ActionButton';
import { timeoutSchema } from '../../models/buttonSchema';
import { RESULT_STATES } from '../../models/LastResult';
import { COLOR_SCHEME_SETTINGS, LANGUAGE_SETTINGS } from '../../models/Settings';
import type { StorageEngine } from './StorageEngine';

export const SCHEMA_VERSION = 1;
export const DOCUMENT_KEYS = ['buttons', 'results', 'settings'] as const;

export type DocumentKey = (typeof DOCUMENT_KEYS)[number];

// These schemas check structure only: a stored value that the editor would reject must still load.
const storedButtonSchema = z.object({
  id: z.string(),
  label: z.string(),
  url: z.string(),
  method: z.enum(HTTP_METHODS),
  iconKey: z.string(),
  colorKey: z.enum(COLOR_KEYS),
  headers: z.array(z.object({ name: z.string(), value: z.string() })),
  bodyType: z.enum(BODY_TYPES),
  body: z.string().nullable(),
  timeoutSec: z.number(),
  showInCar: z.boolean(),
  confirmBeforeSend: z.boolean(),
  auth: z.object({ type: z.string() }),
});

const storedResultSchema = z.object({
  state: z.enum(RESULT_STATES),
  durationMs: z.number(),
  bodyPreview: z.string(),
  finishedAt: z.iso.datetime(),
});

const versionedSchema = z.object({ schemaVersion: z.literal(SCHEMA_VERSION) });

const DOCUMENT_SCHEMAS = {
  buttons: versionedSchema.extend({ items: z.array(storedButtonSchema) }),
  results: versionedSchema.extend({ byButtonId: z.record(z.string(), storedResultSchema) }),
  settings: versionedSchema.extend({
    defaultTimeoutSec: timeoutSchema,
    colorScheme: z.enum(COLOR_SCHEME_SETTINGS),
    language: z.enum(LANGUAGE_SETTINGS),
  }),
};

/** Returns undefined if `key` was never written. Rejects if it is unreadable or of another version. */
export async function readDocument(
  engine: StorageEngine,
  key: DocumentKey,
): Promise<object | undefined> {
  const text = await engine.getItem(key);
  if (text === null) {
    return undefined;
  }
  const { schemaVersion, ...fields } = JSON.parse(text) as Record<string, unknown>;
  // The parse result is discarded because it lacks the fields that the schema does not name.
  DOCUMENT_SCHEMAS[key].parse({ schemaVersion, ...fields });
  return fields;
}

export function writeDocument(
  engine: StorageEngine,
  key: DocumentKey,
  fields: object,
): Promise<void> {
  return engine.setItem(key, JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...fields }));
}
