import { createScaleEntryFixture } from '@test/fixtures/scale-entries';

import { buildTrend } from './trend-series';

const countSeries = (labels) =>
  buildTrend(labels.map((label) => ({ ...createScaleEntryFixture(), label }))).seriesList.length;
const listTotals = (options) =>
  buildTrend(options.map(createScaleEntryFixture)).points.map(({ entry }) => entry.total);

it('joins labels that differ only in case and surrounding spaces', () => {
  expect(countSeries(['A12', 'a12', ' A12 '])).toBe(1);
});

it('never joins different labels', () => {
  expect(countSeries(['A12', 'B07', null, 'No label', '__proto__'])).toBe(5);
});

it('orders by time, newest first, whatever the stored order', () => {
  expect(
    listTotals([
      { total: 2, daysAgo: 2 },
      { total: 1, daysAgo: 1 },
      { total: 3, daysAgo: 3 },
    ]),
  ).toEqual([1, 2, 3]);
});

it('treats the last stored of simultaneous entries as the newest', () => {
  expect(listTotals([{ total: 1 }, { total: 2 }])).toEqual([2, 1]);
});
