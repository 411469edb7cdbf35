import { useWatch } from 'react-hook-form';

import type { ButtonDraft } from '../../../models/buttonDraft';
import { hasSameRequest } from '../../../models/requestIdentity';
import { useEditor } from '../EditorContext';
import { parseTestFields } from './parseTestFields';
import type { FinishedTest } from './useTestRun';

/** Returns the last test, unless the draft now describes another request. */
export function useCurrentTest(): FinishedTest | null {
  const { lastTest } = useEditor().testRun;
  const draft = useWatch() as ButtonDraft;
  if (!lastTest) {
    return null;
  }
  // The response fields are picked from the test's response, so editing them keeps it.
  const { label, responseValuePath, expectedResponseText } = lastTest.fields;
  const fields = parseTestFields(draft, label);
  const isCurrent =
    fields &&
    hasSameRequest({ ...fields, responseValuePath, expectedResponseText }, lastTest.fields);
  return isCurrent ? lastTest : null;
}
