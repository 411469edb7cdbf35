import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import { buttonFieldsSchema } from '../buttonSchema';
import type { BackupFieldReason } from './BackupFile';

const INVALID_TIMESTAMP_REASON: BackupFieldReason = 'unknown_value';

export const timestampSchema = z
  .string()
  .trim()
  .transform((text) => parseISO(text))
  .refine(isValid, { error: INVALID_TIMESTAMP_REASON })
  .transform((date) => date.toISOString());

/** One element of a backup's `buttons` array, after defaults and normalization. */
export const recordSchema = buttonFieldsSchema.safeExtend({
  id: z.string().trim().nullish(),
  position: z.number().optional(),
  createdAt: timestampSchema.optional(),
  updatedAt: timestampSchema.optional(),
});

export type BackupRecord = z.output<typeof recordSchema>;
