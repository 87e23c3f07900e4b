import { createScaleEntryFixture } from '@test/fixtures/scale-entries';

import { calculateSeriesChange } from './score-change';
import { buildTrend } from './trend-series';

function calculateChange(totals, options = {}) {
  const entries = totals.map((total, index) =>
    createScaleEntryFixture({ label: 'A12', total, daysAgo: -index, ...options }),
  );
  return calculateSeriesChange(buildTrend(entries).seriesList[0]);
}

it('compares the latest score with the first', () => {
  expect(calculateChange([22, 14, 12]).sinceFirst).toMatchObject({ pointsText: '−10', percentText: '−45%' });
});

it('compares the latest score with the previous one', () => {
  expect(calculateChange([22, 14, 12]).sincePrevious).toMatchObject({
    pointsText: '−2',
    percentText: '−14%',
  });
});

it('gives no percent from a total of 0', () => {
  expect(calculateChange([0, 6]).sinceFirst).toMatchObject({ pointsText: '+6', percentText: null });
});

it.each([
  ['PHQ9', 5, true],
  ['PHQ9', 6, false],
  ['PHQ9', 15, true],
  ['GAD7', 6, true],
  ['GAD7', 7, false],
])('%s from 10 to %i reaches the minimal important change: %s', (scale, total, expected) => {
  expect(calculateChange([10, total], { scale }).sinceFirst.reachesImportantChange).toBe(expected);
});

it('gives no change for unlabelled entries', () => {
  expect(calculateChange([22, 12], { label: '' })).toBeNull();
});

it('gives no change for a single entry', () => {
  expect(calculateChange([12])).toBeNull();
});
