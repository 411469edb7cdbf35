import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LastResult } from '../models/LastResult';
import { deleteButton, replaceAllButtons, replaceButton } from './buttonsSlice';

/** Maps a button id to the id of its request in flight. Removing an entry drops that result. */
type SendingState = Record<string, string>;

const initialState: SendingState = {};

const sendingSlice = createSlice({
  name: 'sending',
  initialState,
  reducers: {
    startSending(state, action: PayloadAction<{ buttonId: string; requestId: string }>) {
      state[action.payload.buttonId] = action.payload.requestId;
    },
    finishSending(state, action: PayloadAction<LastResult>) {
      delete state[action.payload.buttonId];
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(deleteButton, (state, { payload: buttonId }) => {
        delete state[buttonId];
      })
      .addCase(replaceButton, (state, { payload }) => {
        if (payload.isResultOutdated) {
          delete state[payload.button.id];
        }
      })
      .addCase(replaceAllButtons, () => initialState);
  },
});

export const sendingReducer = sendingSlice.reducer;
export const { startSending, finishSending } = sendingSlice.actions;
