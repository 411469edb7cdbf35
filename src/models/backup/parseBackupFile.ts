import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

import { createDefaultFields, MAX_LABEL_LENGTH } from '../ActionButton';
import { truncateText } from '../text';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  MAX_BACKUP_BYTE_COUNT,
  type BackupError,
  type BackupParseOptions,
  type BackupParseResult,
} from './BackupFile';
import { convertRecordsToButtons } from './convertRecordsToButtons';
import { describeIssue, type FieldIssue } from './describeIssue';
import { findDuplicateKey } from './findDuplicateKey';
import {
  isJsonObject,
  normalizeEnum,
  normalizeNumber,
  normalizeRecord,
  type JsonObject,
} from './normalizeRecord';
import { recordSchema, timestampSchema, type BackupRecord } from './recordSchema';

const REQUIRED_FIELDS = { label: undefined, url: undefined, method: undefined };

function createError(error: BackupError): BackupParseResult {
  return { kind: 'error', error };
}

function createExcerpt(text: string): string {
  return truncateText(text.trim(), MAX_LABEL_LENGTH);
}

function createVersionError(version: unknown): BackupParseResult {
  const isScalar = typeof version === 'string' || typeof version === 'number';
  return createError({
    type: 'unknown_version',
    version: isScalar ? createExcerpt(String(version)) : null,
  });
}

function createRecordError(record: unknown, index: number, issue: FieldIssue): BackupParseResult {
  const label = isJsonObject(record) && typeof record.label === 'string' ? record.label : '';
  return createError({
    type: 'invalid_button',
    index,
    field: issue.path.length > 0 ? createExcerpt(issue.path.join('.')) : 'button',
    label: createExcerpt(label) || null,
    reason: issue.reason,
  });
}

/** Strips a BOM. Returns null unless `bytes` is UTF-8. */
function decodeText(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function parseButtons(
  file: JsonObject,
  text: string,
  options: BackupParseOptions,
): BackupParseResult {
  const [duplicateRoot, duplicateIndex, ...duplicatePath] = findDuplicateKey(text) ?? [];
  const isDuplicateInRecord = duplicateRoot === 'buttons' && typeof duplicateIndex === 'number';
  if (!Array.isArray(file.buttons) || (duplicateRoot !== undefined && !isDuplicateInRecord)) {
    return createError({ type: 'not_backup' });
  }

  const defaults = { ...createDefaultFields(options.defaultTimeoutSec), ...REQUIRED_FIELDS };
  const records: BackupRecord[] = [];
  for (const [index, record] of file.buttons.entries()) {
    if (index === duplicateIndex) {
      return createRecordError(record, index, { path: duplicatePath, reason: 'duplicate_key' });
    }
    const input = isJsonObject(record) ? normalizeRecord({ ...defaults, ...record }) : record;
    const result = recordSchema.safeParse(input, { reportInput: true });
    if (!result.success) {
      return createRecordError(record, index, describeIssue(result.error));
    }
    records.push(result.data);
  }
  return {
    kind: 'backup',
    buttons: convertRecordsToButtons(records, options),
    exportedAt: timestampSchema.safeParse(file.exportedAt).data ?? null,
  };
}

/** Validates the whole file. Returns either all of its buttons or the first error. */
export function parseBackupFile(bytes: Uint8Array, options: BackupParseOptions): BackupParseResult {
  if (bytes.length > MAX_BACKUP_BYTE_COUNT) {
    return createError({ type: 'too_large' });
  }
  const text = decodeText(bytes);
  if (text === null) {
    return createError({ type: 'not_utf8' });
  }
  if (text.trim() === '') {
    return createError({ type: 'empty' });
  }
  const file = parseJson(text);
  if (file === undefined) {
    return createError({ type: 'not_json' });
  }
  if (!isJsonObject(file) || normalizeEnum(file.format) !== BACKUP_FORMAT) {
    return createError({ type: 'not_backup' });
  }
  if (normalizeNumber(file.version) !== BACKUP_VERSION) {
    return createVersionError(file.version);
  }
  return parseButtons(file, text, options);
}
