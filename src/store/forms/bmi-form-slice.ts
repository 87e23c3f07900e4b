import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type BmiFormValues, EMPTY_BMI_FORM } from '@/domain/bmi/bmi-form';

import { mergeSettings } from '../settings/settings-slice';

import { clearForm } from './form-actions';

export const bmiFormSlice = createSlice({
  name: 'bmiForm',
  initialState: EMPTY_BMI_FORM,
  reducers: {
    updateBmiForm: (state, { payload }: PayloadAction<Partial<BmiFormValues>>) => ({ ...state, ...payload }),
  },
  extraReducers: (builder) => {
    builder.addCase(clearForm, (state, { payload: formId }) =>
      formId === 'bmi' ? { ...EMPTY_BMI_FORM, displayUnits: state.displayUnits } : state,
    );
    builder.addCase(mergeSettings, (state, { payload: { units } }) => {
      if (units) state.displayUnits = units;
    });
  },
});

export const { updateBmiForm } = bmiFormSlice.actions;
