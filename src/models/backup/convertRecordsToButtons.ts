import type { ActionButton } from '../ActionButton';
import type { BackupParseOptions } from './BackupFile';
import type { BackupRecord } from './recordSchema';

const ID_PATTERN = /^[\w-]{1,64}$/;

/** Ids become keys of plain objects, so an inherited name such as `constructor` is unusable. */
function isUsableId(id: string): boolean {
  return ID_PATTERN.test(id) && !(id in Object.prototype);
}

/** A record without a position goes last, as a new button does. */
function getSortKey(record: BackupRecord): number {
  return record.position ?? Number.MAX_SAFE_INTEGER;
}

/** Returns the records as buttons in order, with positions 0..n-1 and unique ids. */
export function convertRecordsToButtons(
  records: BackupRecord[],
  { now, createId }: BackupParseOptions,
): ActionButton[] {
  const usedIds = new Set<string>();

  function reserveId(recordId: BackupRecord['id']): string {
    const id = recordId && isUsableId(recordId) && !usedIds.has(recordId) ? recordId : createId();
    usedIds.add(id);
    return id;
  }

  return records
    .map((record, index) => ({ record, index }))
    .sort((a, b) => getSortKey(a.record) - getSortKey(b.record) || a.index - b.index)
    .map(({ record }, position) => ({
      ...record,
      id: reserveId(record.id),
      position,
      createdAt: record.createdAt ?? now,
      updatedAt: record.updatedAt ?? now,
    }));
}
