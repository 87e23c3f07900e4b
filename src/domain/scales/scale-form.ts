import { type ScaleId, SCALES } from '@/content/scales';

import type { Answers } from './score-scale';

export interface ScaleFormValues {
  answers: Answers;
  /** An index into DIFFICULTY_OPTIONS. */
  difficulty: number | null;
  labelText: string;
}

export function createEmptyScaleForm(scaleId: ScaleId): ScaleFormValues {
  return { answers: SCALES[scaleId].items.map(() => null), difficulty: null, labelText: '' };
}

export function areAnswersComplete(answers: Answers): answers is number[] {
  return !answers.includes(null);
}

export function hasScaleInput({ answers, difficulty, labelText }: ScaleFormValues): boolean {
  return answers.some((answer) => answer !== null) || difficulty !== null || labelText !== '';
}
