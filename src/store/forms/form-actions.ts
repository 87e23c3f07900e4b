import { createAction } from '@reduxjs/toolkit';

import { SCALE_IDS } from '@/content/scales';

export const FORM_IDS = [...SCALE_IDS, 'qtc', 'boxes', 'equivalence', 'bmi'] as const;
export type FormId = (typeof FORM_IDS)[number];

/** Removes the patient's values from a form. Display choices such as the unit or the method remain. */
export const clearForm = createAction<FormId>('forms/clearForm');
