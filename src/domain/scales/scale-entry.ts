import type { ScaleId } from '@/content/scales';

import { areAnswersComplete, type ScaleFormValues } from './scale-form';
import { scoreScale } from './score-scale';

/** The stored form of a score. See docs/privacy.md before changing it. */
export interface ScaleEntry {
  id: string;
  scale: ScaleId;
  items: number[];
  total: number;
  band: string;
  /** Null for GAD-7. */
  item9Positive: boolean | null;
  label: string | null;
  createdAt: string;
  /** An index into DIFFICULTY_OPTIONS. */
  difficulty?: number;
}

export const MAX_LABEL_LENGTH = 40;

/** Android cannot read back a stored value above about 2 MB. */
export const MAX_ENTRY_COUNT = 5000;

export function createScaleEntry(
  scaleId: ScaleId,
  { answers, difficulty, labelText }: ScaleFormValues,
  { id, createdAt }: Pick<ScaleEntry, 'id' | 'createdAt'>,
): ScaleEntry {
  if (!areAnswersComplete(answers)) throw new Error(`answers[${answers.indexOf(null)}] must not be null`);
  const result = scoreScale(scaleId, answers);
  return {
    id,
    scale: scaleId,
    items: answers,
    total: result.total,
    band: result.band.name.toLowerCase(),
    item9Positive: scaleId === 'PHQ9' ? result.isItem9Positive : null,
    label: labelText.trim() || null,
    createdAt,
    ...(difficulty !== null && { difficulty }),
  };
}
