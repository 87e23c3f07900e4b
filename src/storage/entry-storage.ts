import { z } from 'zod';

import { SCALE_IDS, SCALES } from '@/content/scales';
import type { ScaleEntry } from '@/domain/scales/scale-entry';
import { isItem9Positive, sumAnswers } from '@/domain/scales/score-scale';

import type { KeyValueStorage } from './key-value-storage';

function isEntryConsistent({ scale, items, total, item9Positive }: ScaleEntry): boolean {
  return (
    items.length === SCALES[scale].items.length &&
    total === sumAnswers(items) &&
    Boolean(item9Positive) === isItem9Positive(scale, items)
  );
}

const optionIndexSchema = z.number().int().min(0).max(3);

const entriesSchema: z.ZodType<ScaleEntry[]> = z
  .object({
    id: z.string().min(1),
    scale: z.enum(SCALE_IDS),
    items: z.array(optionIndexSchema),
    total: z.number(),
    band: z.string(),
    item9Positive: z.boolean().nullable(),
    // No length limit: an input method can exceed the field's maxLength, and that must not make history unreadable.
    label: z.string().nullable(),
    createdAt: z.string().datetime({ offset: true }),
    difficulty: optionIndexSchema.optional(),
  })
  .refine(isEntryConsistent, 'items.length, total and item9Positive must agree with scale and items')
  .array();

/** Rejects when the read fails or any entry does not match the schema. */
export async function readEntries(storage: KeyValueStorage): Promise<ScaleEntry[]> {
  const json = await storage.get('scaleEntries');
  return json === null ? [] : entriesSchema.parse(JSON.parse(json));
}

export function writeEntries(storage: KeyValueStorage, entries: ScaleEntry[]): Promise<void> {
  return entries.length === 0
    ? storage.remove('scaleEntries')
    : storage.set('scaleEntries', JSON.stringify(entries));
}
