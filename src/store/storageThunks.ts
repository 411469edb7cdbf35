import { REHYDRATE } from 'redux-persist';

import { DOCUMENT_KEYS, readDocument } from '../services/storage/storedDocuments';
import { replaceAllButtons } from './buttonsSlice';
import { selectHasWriteFailed, selectLoadStatus } from './selectors';
import { discardUnreadableButtons, finishLoading, finishWrite } from './storageSlice';
import type { AppThunk } from './types';
import { writeSlice } from './writeSlice';

/** Writes the current state again after a failed write. Resolves to true if that succeeds. */
export function retryWrite(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { storageEngine }) => {
    if (selectHasWriteFailed(getState())) {
      const outcomes = await Promise.all(
        DOCUMENT_KEYS.map((key) => writeSlice(storageEngine, key, getState()[key])),
      );
      outcomes.forEach((outcome) => dispatch(finishWrite(outcome)));
    }
    return !selectHasWriteFailed(getState());
  };
}

/** Repeats a failed load. Resolves to true if the buttons are loaded. */
export function retryLoad(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { storageEngine }) => {
    const rehydrateActions = await Promise.all(
      DOCUMENT_KEYS.map((key) =>
        readDocument(storageEngine, key).then(
          (payload) => ({ type: REHYDRATE, key, payload }),
          (err: unknown) => ({ type: REHYDRATE, key, err }),
        ),
      ),
    );
    // A concurrent retry or reset may have finished first, and the user may have made edits since.
    if (selectLoadStatus(getState()) === 'failed') {
      rehydrateActions.forEach((action) => dispatch(action));
      dispatch(finishLoading());
    }
    return selectLoadStatus(getState()) === 'ready';
  };
}

/** Resolves to the stored text of the unreadable buttons, or to '' if none can be read. */
export function readRawButtons(): AppThunk<Promise<string>> {
  return (_dispatch, _getState, { storageEngine }) =>
    storageEngine.getRawText('buttons').catch(() => '');
}

/** Overwrites the unreadable buttons with an empty list. */
export function resetStorage(): AppThunk {
  return (dispatch, getState) => {
    if (selectLoadStatus(getState()) === 'failed') {
      dispatch(discardUnreadableButtons());
      dispatch(replaceAllButtons({ buttons: [], results: {} }));
    }
  };
}
