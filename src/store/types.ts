import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import type { AppServices } from '../services/AppServices';
import type { StorageEngine } from '../services/storage/StorageEngine';
import type { createRootReducer } from './rootReducer';

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;

export interface ThunkDependencies extends Pick<AppServices, 'sender' | 'fileService'> {
  storageEngine: StorageEngine;
}

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
