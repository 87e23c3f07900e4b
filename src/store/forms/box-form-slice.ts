import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type BoxFormValues, EMPTY_BOX_FORM } from '@/domain/qtc/box-converter';

import { clearForm } from './form-actions';

export const boxFormSlice = createSlice({
  name: 'boxForm',
  initialState: EMPTY_BOX_FORM,
  reducers: {
    updateBoxForm: (state, { payload }: PayloadAction<Partial<BoxFormValues>>) => ({ ...state, ...payload }),
  },
  extraReducers: (builder) => {
    builder.addCase(clearForm, (state, { payload: formId }) =>
      formId === 'boxes' ? { ...EMPTY_BOX_FORM, paperSpeed: state.paperSpeed } : state,
    );
  },
});

export const { updateBoxForm } = boxFormSlice.actions;
