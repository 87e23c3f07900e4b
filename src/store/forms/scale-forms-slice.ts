import { createSlice, current, original, type PayloadAction } from '@reduxjs/toolkit';

import type { ScaleId } from '@/content/scales';
import { createScaleEntry, type ScaleEntry } from '@/domain/scales/scale-entry';
import { createEmptyScaleForm, type ScaleFormValues } from '@/domain/scales/scale-form';

import { clearForm } from './form-actions';

interface ScaleFormState {
  values: ScaleFormValues;
  /** The result of the last Score. Any later change to values resets it to null. */
  scoredEntry: ScaleEntry | null;
}

type ScaleAction<Payload> = PayloadAction<Payload & { scaleId: ScaleId }>;

function createEmptyState(scaleId: ScaleId): ScaleFormState {
  return { values: createEmptyScaleForm(scaleId), scoredEntry: null };
}

/** Immer keeps the identity of form.values when an assignment has changed nothing. */
function discardOutdatedScore(form: ScaleFormState): void {
  if (current(form.values) !== original(form.values)) form.scoredEntry = null;
}

export const scaleFormsSlice = createSlice({
  name: 'scaleForms',
  initialState: { PHQ9: createEmptyState('PHQ9'), GAD7: createEmptyState('GAD7') },
  reducers: {
    setAnswer: (state, { payload }: ScaleAction<{ itemIndex: number; score: number }>) => {
      const form = state[payload.scaleId];
      form.values.answers[payload.itemIndex] = payload.score;
      discardOutdatedScore(form);
    },
    updateScaleForm: (state, { payload }: ScaleAction<{ changes: Partial<ScaleFormValues> }>) => {
      const form = state[payload.scaleId];
      Object.assign(form.values, payload.changes);
      discardOutdatedScore(form);
    },
    scoreForm: (state, { payload }: ScaleAction<Pick<ScaleEntry, 'id' | 'createdAt'>>) => {
      const form = state[payload.scaleId];
      // An unchanged form keeps its entry id, so scoring it again cannot store a duplicate.
      form.scoredEntry ??= createScaleEntry(payload.scaleId, current(form.values), payload);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(clearForm, (state, { payload: formId }) => {
      if (formId === 'PHQ9' || formId === 'GAD7') state[formId] = createEmptyState(formId);
    });
  },
});

export const { setAnswer, updateScaleForm, scoreForm } = scaleFormsSlice.actions;
