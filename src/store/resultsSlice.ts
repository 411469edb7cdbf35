import { createSlice } from '@reduxjs/toolkit';

import type { LastResult } from '../models/LastResult';
import { deleteButton, replaceAllButtons, replaceButton } from './buttonsSlice';
import { finishSending } from './sendingSlice';

interface ResultsState {
  byButtonId: Record<string, LastResult>;
}

const initialState: ResultsState = { byButtonId: {} };

const resultsSlice = createSlice({
  name: 'results',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(finishSending, (state, { payload: result }) => {
        state.byButtonId[result.buttonId] = result;
      })
      .addCase(deleteButton, (state, { payload: buttonId }) => {
        delete state.byButtonId[buttonId];
      })
      .addCase(replaceButton, (state, { payload }) => {
        if (payload.isResultOutdated) {
          delete state.byButtonId[payload.button.id];
        }
      })
      .addCase(replaceAllButtons, (state, { payload }) => {
        state.byButtonId = payload.results;
      });
  },
});

export const resultsReducer = resultsSlice.reducer;
