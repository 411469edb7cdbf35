import { nanoid } from '@reduxjs/toolkit';

import type { LastResult } from '../models/LastResult';
import { selectButton, selectIsSending } from './selectors';
import { finishSending, startSending } from './sendingSlice';
import type { AppThunk } from './types';

/**
 * Sends a stored button, from the phone or the car. Resolves to null if the tap was ignored,
 * or if the button was deleted, edited or replaced before the result arrived.
 */
export function sendButton({
  buttonId,
  isConfirmed,
}: {
  buttonId: string;
  isConfirmed: boolean;
}): AppThunk<Promise<LastResult | null>> {
  return async (dispatch, getState, { sender }) => {
    const button = selectButton(getState(), buttonId);
    if (!button || selectIsSending(getState(), buttonId)) {
      return null;
    }
    if (button.confirmBeforeSend && !isConfirmed) {
      return null;
    }

    const requestId = nanoid();
    dispatch(startSending({ buttonId, requestId }));
    const result = await sender.send(button);
    if (getState().sending[buttonId] !== requestId) {
      return null;
    }
    dispatch(finishSending(result));
    return result;
  };
}
