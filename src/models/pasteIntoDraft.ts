import { MAX_LABEL_LENGTH } from './ActionButton';
import { createAuthDraft, isBlankHeader, type ButtonDraft } from './buttonDraft';
import type { CurlParseResult } from './curl/CurlCommand';
import { parseHttpUrl } from './httpUrl';
import { truncateText } from './text';

export type PastedRequest = Exclude<CurlParseResult, { kind: 'error' }>;

/** Uses the host name only, because a path can be a secret and the label shows in the car. */
function suggestLabel(url: string): string {
  return truncateText(parseHttpUrl(url)?.hostname ?? '', MAX_LABEL_LENGTH);
}

/** Keeps a label that the user typed, and replaces one that an earlier paste suggested. */
function chooseLabel(draft: ButtonDraft, url: string): string {
  const isTyped = draft.label.trim() !== '' && draft.label !== suggestLabel(draft.url);
  return isTyped ? draft.label : suggestLabel(url);
}

export function wouldOverwriteInput(draft: ButtonDraft, pasted: PastedRequest): boolean {
  if (draft.url.trim() !== '') {
    return true;
  }
  const hasOtherInput =
    draft.body !== '' || draft.auth.type !== 'none' || !draft.headers.every(isBlankHeader);
  return pasted.kind === 'request' && hasOtherInput;
}

export function pasteIntoDraft(draft: ButtonDraft, pasted: PastedRequest): ButtonDraft {
  if (pasted.kind === 'url') {
    return { ...draft, url: pasted.url, label: chooseLabel(draft, pasted.url) };
  }
  const { body, auth, timeoutSec, ...otherFields } = pasted.request;
  return {
    ...draft,
    ...otherFields,
    label: chooseLabel(draft, otherFields.url),
    body: body ?? '',
    auth: createAuthDraft(auth),
    timeoutSec: timeoutSec === null ? draft.timeoutSec : String(timeoutSec),
  };
}
