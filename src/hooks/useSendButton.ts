import { useCallback, useState } from 'react';

import type { ActionButton } from '../models/ActionButton';
import { sendButton } from '../store/sendButton';
import { useAppDispatch } from './useAppStore';
import { useResultFeedback } from './useResultFeedback';

/** Sends stored buttons. The caller renders ConfirmSendDialog while `confirmation` is set. */
export function useSendButton() {
  const dispatch = useAppDispatch();
  const reportResult = useResultFeedback();
  const [unconfirmedButton, setUnconfirmedButton] = useState<ActionButton | null>(null);

  const sendRequest = useCallback(
    async (button: ActionButton, isConfirmed: boolean) => {
      const result = await dispatch(sendButton({ buttonId: button.id, isConfirmed }));
      if (result) {
        reportResult(button.label, result);
      }
    },
    [dispatch, reportResult],
  );

  const requestSend = useCallback(
    (button: ActionButton) => {
      if (button.confirmBeforeSend) {
        setUnconfirmedButton(button);
      } else {
        void sendRequest(button, false);
      }
    },
    [sendRequest],
  );

  const confirmation = unconfirmedButton && {
    button: unconfirmedButton,
    onConfirm: () => void sendRequest(unconfirmedButton, true),
    onClose: () => setUnconfirmedButton(null),
  };

  return { requestSend, confirmation };
}
