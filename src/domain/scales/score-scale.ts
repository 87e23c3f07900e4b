import type { Band } from '@/content/band';
import {
  ANCHORS,
  DIFFICULTY_OPTIONS,
  ITEM_9_INDEX,
  type Scale,
  type ScaleId,
  SCALES,
} from '@/content/scales';

import { findBand } from '../bands';
import { formatRange } from '../numbers/range';

/** One score per item; null for an unanswered item. */
export type Answers = (number | null)[];

export interface ScoredItem {
  text: string;
  score: number;
  anchor: string;
}

/** It has no label member, so an export that is built from it cannot contain the label. */
export interface ScaleResult {
  scale: Scale;
  items: ScoredItem[];
  total: number;
  band: Band;
  arithmetic: string;
  isItem9Positive: boolean;
  difficultyText: string | null;
}

export function sumAnswers(answers: Answers): number {
  return answers.reduce<number>((sum, answer) => sum + (answer ?? 0), 0);
}

export function isItem9Positive(scaleId: ScaleId, answers: Answers): boolean {
  return scaleId === 'PHQ9' && (answers[ITEM_9_INDEX] ?? 0) >= 1;
}

export function classifyTotal(scaleId: ScaleId, total: number): Band {
  return findBand(SCALES[scaleId].bands, total);
}

export function formatBandRange(scale: Scale, band: Band): string {
  const nextBand = scale.bands.find((candidate) => candidate.minimum > band.minimum);
  return formatRange({
    minimum: band.minimum,
    maximum: nextBand ? nextBand.minimum - 1 : scale.maximumTotal,
  });
}

function createScoredItem(text: string, score: number | undefined): ScoredItem {
  const anchor = score === undefined ? undefined : ANCHORS[score];
  if (score === undefined || anchor === undefined) {
    throw new RangeError(`score must be 0, 1, 2 or 3, received ${score}`);
  }
  return { text, score, anchor };
}

export function scoreScale(scaleId: ScaleId, scores: number[], difficulty?: number): ScaleResult {
  const scale = SCALES[scaleId];
  if (scores.length !== scale.items.length) {
    throw new RangeError(
      `scores.length must be ${scale.items.length} for ${scaleId}, received ${scores.length}`,
    );
  }
  const total = sumAnswers(scores);
  return {
    scale,
    items: scale.items.map((text, itemIndex) => createScoredItem(text, scores[itemIndex])),
    total,
    band: classifyTotal(scaleId, total),
    arithmetic: `${scores.join(' + ')} = ${total}`,
    isItem9Positive: isItem9Positive(scaleId, scores),
    difficultyText: difficulty === undefined ? null : (DIFFICULTY_OPTIONS[difficulty] ?? null),
  };
}
