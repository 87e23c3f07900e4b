import {
  type Action,
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
} from '@reduxjs/toolkit';

import type { KeyValueStorage } from '@/storage/key-value-storage';

import { bmiFormSlice } from './forms/bmi-form-slice';
import { boxFormSlice } from './forms/box-form-slice';
import { equivalenceFormSlice } from './forms/equivalence-form-slice';
import { qtcFormSlice } from './forms/qtc-form-slice';
import { scaleFormsSlice } from './forms/scale-forms-slice';
import { staleFormsSlice } from './forms/stale-forms-slice';
import { historySlice } from './history/history-slice';
import { settingsSlice } from './settings/settings-slice';
import { createTaskQueue, type EnqueueTask } from './task-queue';

interface ThunkDependencies {
  storage: KeyValueStorage;
  enqueueTask: EnqueueTask;
}

const rootReducer = combineSlices(
  settingsSlice,
  historySlice,
  scaleFormsSlice,
  qtcFormSlice,
  boxFormSlice,
  equivalenceFormSlice,
  bmiFormSlice,
  staleFormsSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, Action>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkDependencies, Action>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(storage: KeyValueStorage): AppStore {
  const extraArgument: ThunkDependencies = { storage, enqueueTask: createTaskQueue() };
  return configureStore({
    reducer: rootReducer,
    // In development, both checks would traverse up to 5,000 entries on every keystroke.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }),
  });
}
