import { scoreScale } from '@/domain/scales/score-scale';

import { Comparison, listIntegers } from './comparison';
import { describeScale } from './oracle';

it.each([
  ['PHQ9', 9, 262_144],
  ['GAD7', 7, 16_384],
])('matches the oracle for every %s response pattern', (scaleId, itemCount, caseCount) => {
  const comparison = new Comparison();
  for (const patternIndex of listIntegers(0, 4 ** itemCount - 1)) {
    const scores = [...patternIndex.toString(4).padStart(itemCount, '0')].map(Number);
    const { total, band, isItem9Positive } = scoreScale(scaleId, scores);
    comparison.addCase(scores, `${total} ${band.name} ${isItem9Positive}`, describeScale(scores));
  }
  expect(comparison).toEqual({ caseCount, mismatches: [] });
});
