import type { ScaleId } from '@/content/scales';
import { hasBmiInput } from '@/domain/bmi/bmi-form';
import { hasBoxInput } from '@/domain/qtc/box-converter';
import { hasQtcInput } from '@/domain/qtc/qtc-form';
import { hasScaleInput } from '@/domain/scales/scale-form';

import type { AppThunk } from '../app-store';

import { clearForm } from './form-actions';
import { markFormStale } from './stale-forms-slice';

export function markFilledFormsStale(): AppThunk {
  return (dispatch, getState) => {
    const { scaleForms, qtcForm, boxForm, equivalenceForm, bmiForm } = getState();
    if (hasScaleInput(scaleForms.PHQ9.values)) dispatch(markFormStale('PHQ9'));
    if (hasScaleInput(scaleForms.GAD7.values)) dispatch(markFormStale('GAD7'));
    if (hasQtcInput(qtcForm)) dispatch(markFormStale('qtc'));
    if (hasBoxInput(boxForm)) dispatch(markFormStale('boxes'));
    if (equivalenceForm.rows.length > 0) dispatch(markFormStale('equivalence'));
    if (hasBmiInput(bmiForm)) dispatch(markFormStale('bmi'));
  };
}

/** Empties a form that was scored, and marks an unfinished one as stale. */
export function startScaleForm(scaleId: ScaleId): AppThunk {
  return (dispatch, getState) => {
    const { values, scoredEntry } = getState().scaleForms[scaleId];
    const isUnfinished = scoredEntry === null && hasScaleInput(values);
    dispatch(isUnfinished ? markFormStale(scaleId) : clearForm(scaleId));
  };
}
