import { createAction } from '@reduxjs/toolkit';

import type { ScaleId } from '@/content/scales';

export type FormId = ScaleId | 'qtc' | 'boxes' | 'equivalence' | 'bmi';

/** Removes the patient's values from a form. Display choices such as the unit or the method remain. */
export const clearForm = createAction<FormId>('forms/clearForm');
