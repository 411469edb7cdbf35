import type { ButtonFields } from '../../../models/ActionButton';
import { buttonDraftSchema, type ButtonDraft } from '../../../models/buttonDraft';

/** Returns undefined if the request is invalid. The label is not sent, so it need not be valid yet. */
export function parseTestFields(
  draft: ButtonDraft,
  fallbackLabel: string,
): ButtonFields | undefined {
  return (
    buttonDraftSchema.safeParse(draft).data ??
    buttonDraftSchema.safeParse({ ...draft, label: fallbackLabel }).data
  );
}
