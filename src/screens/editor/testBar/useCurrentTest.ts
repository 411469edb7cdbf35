import { useWatch } from 'react-hook-form';

import type { ButtonDraft } from '../../../models/buttonDraft';
import { hasSameRequest, hasSameResponseChecks } from '../../../models/requestIdentity';
import { useEditor } from '../EditorContext';
import { parseTestFields } from './parseTestFields';
import type { FinishedTest } from './useTestRun';

export interface CurrentTest extends FinishedTest {
  /** False once the response checks have changed: the body still applies, but not the status. */
  isStatusCurrent: boolean;
}

/** Returns the last test, unless the draft now describes another request. */
export function useCurrentTest(): CurrentTest | null {
  const { lastTest } = useEditor().testRun;
  const draft = useWatch() as ButtonDraft;
  const fields = lastTest && parseTestFields(draft, lastTest.fields.label);
  if (!fields || !hasSameRequest(fields, lastTest.fields)) {
    return null;
  }
  return { ...lastTest, isStatusCurrent: hasSameResponseChecks(fields, lastTest.fields) };
}
