import { createSlice, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';
import { REHYDRATE, type RehydrateAction } from 'redux-persist';

import type { DocumentKey } from '../services/storage/storedDocuments';
import type { WriteOutcome } from './writeSlice';

interface StorageState {
  /** Nothing is written unless this is `ready`. */
  loadStatus: 'loading' | 'ready' | 'failed';
  areButtonsUnreadable: boolean;
  hasWriteFailedByKey: Partial<Record<DocumentKey, boolean>>;
}

const initialState: StorageState = {
  loadStatus: 'loading',
  areButtonsUnreadable: false,
  hasWriteFailedByKey: {},
};

function isButtonsRehydration(action: UnknownAction): action is UnknownAction & RehydrateAction {
  return action.type === REHYDRATE && action.key === 'buttons';
}

const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    finishLoading(state) {
      state.loadStatus = state.areButtonsUnreadable ? 'failed' : 'ready';
    },
    discardUnreadableButtons(state) {
      state.areButtonsUnreadable = false;
      state.loadStatus = 'ready';
    },
    finishWrite(state, action: PayloadAction<WriteOutcome>) {
      state.hasWriteFailedByKey[action.payload.key] = action.payload.hasFailed;
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(isButtonsRehydration, (state, action) => {
      state.areButtonsUnreadable = action.err !== undefined;
    });
  },
});

export const storageReducer = storageSlice.reducer;
export const { finishLoading, discardUnreadableButtons, finishWrite } = storageSlice.actions;
