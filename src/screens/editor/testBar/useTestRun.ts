import { useRef, useState } from 'react';

import { useServices } from '../../../contexts/ServicesContext';
import { useResultFeedback } from '../../../hooks/useResultFeedback';
import type { ButtonFields } from '../../../models/ActionButton';
import { createActionButton } from '../../../models/createActionButton';
import type { LastResult } from '../../../models/LastResult';

export interface FinishedTest {
  fields: ButtonFields;
  result: LastResult;
}

export interface TestRun {
  isSending: boolean;
  lastTest: FinishedTest | null;
  sendTest: (fields: ButtonFields) => Promise<void>;
}

/** Sends the draft without storing it or its result. */
export function useTestRun(): TestRun {
  const { sender } = useServices();
  const reportResult = useResultFeedback();
  const [isSending, setIsSending] = useState(false);
  const [lastTest, setLastTest] = useState<FinishedTest | null>(null);
  // State updates on the next render, which is too late for two taps in one frame.
  const isSendingRef = useRef(false);

  async function sendTest(fields: ButtonFields) {
    if (isSendingRef.current) {
      return;
    }
    isSendingRef.current = true;
    setIsSending(true);
    setLastTest(null);
    const result = await sender.send(createActionButton(fields));
    isSendingRef.current = false;
    setIsSending(false);
    setLastTest({ fields, result });
    reportResult(fields.label, result);
  }

  return { isSending, lastTest, sendTest };
}
