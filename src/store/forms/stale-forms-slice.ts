import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { clearForm, type FormId } from './form-actions';

/** True for a form whose values may belong to the previous patient. */
const initialState: Partial<Record<FormId, boolean>> = {};

export const staleFormsSlice = createSlice({
  name: 'staleForms',
  initialState,
  reducers: {
    markFormStale: (state, { payload: formId }: PayloadAction<FormId>) => ({ ...state, [formId]: true }),
    keepForm: (state, { payload: formId }: PayloadAction<FormId>) => ({ ...state, [formId]: false }),
  },
  extraReducers: (builder) => {
    builder.addCase(clearForm, (state, { payload: formId }) => ({ ...state, [formId]: false }));
  },
});

export const { markFormStale, keepForm } = staleFormsSlice.actions;
