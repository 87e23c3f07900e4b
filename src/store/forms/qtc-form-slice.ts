import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { EMPTY_QTC_FORM, type QtcFormValues } from '@/domain/qtc/qtc-form';

import { clearForm } from './form-actions';

export const qtcFormSlice = createSlice({
  name: 'qtcForm',
  initialState: EMPTY_QTC_FORM,
  reducers: {
    updateQtcForm: (state, { payload }: PayloadAction<Partial<QtcFormValues>>) => ({ ...state, ...payload }),
  },
  extraReducers: (builder) => {
    builder.addCase(clearForm, (state, { payload: formId }) =>
      formId === 'qtc' ? { ...EMPTY_QTC_FORM, displayRateUnit: state.displayRateUnit } : state,
    );
  },
});

export const { updateQtcForm } = qtcFormSlice.actions;
