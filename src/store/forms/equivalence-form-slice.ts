import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { MethodId } from '@/content/equivalence';
import {
  createDoseRow,
  type DoseRowValues,
  type EquivalenceFormValues,
} from '@/domain/equivalence/equivalence-form';

import { clearForm } from './form-actions';

const initialState: EquivalenceFormValues = { methodId: 'consensus', rows: [] };

export const equivalenceFormSlice = createSlice({
  name: 'equivalenceForm',
  initialState,
  reducers: {
    setMethod: (state, { payload }: PayloadAction<MethodId>) => {
      state.methodId = payload;
    },
    /** Appends a row for a new rowId. For an existing rowId, a different drug clears the dose. */
    setRowDrug: (state, { payload }: PayloadAction<{ rowId: number; genericName: string }>) => {
      const emptyRow = createDoseRow(payload.rowId, payload.genericName);
      const row = state.rows.find(({ rowId }) => rowId === payload.rowId);
      if (!row) state.rows.push(emptyRow);
      else if (row.genericName !== payload.genericName) Object.assign(row, emptyRow);
    },
    updateDoseRow: (
      state,
      { payload }: PayloadAction<{ rowId: number; changes: Partial<DoseRowValues> }>,
    ) => {
      const row = state.rows.find(({ rowId }) => rowId === payload.rowId);
      if (row) Object.assign(row, payload.changes);
    },
    removeDoseRow: (state, { payload }: PayloadAction<number>) => {
      state.rows = state.rows.filter(({ rowId }) => rowId !== payload);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(clearForm, (state, { payload: formId }) => {
      if (formId === 'equivalence') state.rows = [];
    });
  },
});

export const { setMethod, setRowDrug, updateDoseRow, removeDoseRow } = equivalenceFormSlice.actions;
