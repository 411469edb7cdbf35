import type { z } from 'zod';

import type { ValidationCode } from '../buttonSchema';
import type { BackupFieldReason } from './BackupFile';
import { isJsonObject } from './normalizeRecord';

export interface FieldIssue {
  path: PropertyKey[];
  reason: BackupFieldReason;
}

function getInvalidValueReason(value: unknown): BackupFieldReason {
  if (value === undefined) {
    return 'missing';
  }
  return typeof value === 'string' ? 'unknown_value' : 'wrong_type';
}

/** Describes the first issue of `error`, which must come from a parse with `reportInput`. */
export function describeIssue(error: z.ZodError): FieldIssue {
  const issue = error.issues[0] as z.core.$ZodIssue;
  const { path, input } = issue;
  switch (issue.code) {
    case 'unrecognized_keys':
      return { path: [...path, ...issue.keys.slice(0, 1)], reason: 'unknown_key' };
    case 'invalid_type':
      return { path, reason: input === undefined ? 'missing' : 'wrong_type' };
    case 'invalid_value':
      return { path, reason: getInvalidValueReason(input) };
    case 'invalid_union':
      // The input of a discriminated union's issue is the whole `auth` object.
      return { path, reason: getInvalidValueReason(isJsonObject(input) ? input.type : input) };
    default:
      return { path, reason: issue.message as ValidationCode };
  }
}
