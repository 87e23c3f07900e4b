import { buildTrend } from '@/domain/scales/trend-series';
import { createLongHistory, SAMPLE_HISTORY } from '@test/fixtures/scale-entries';

import { assignSeriesLayers } from './series-styles';

it('dashes only the unlabelled series', () => {
  const { foreground } = assignSeriesLayers(buildTrend(SAMPLE_HISTORY).seriesList);
  expect(
    foreground.filter(({ lineStyle }) => lineStyle.dashPattern).map(({ series }) => series.label),
  ).toEqual([null]);
});

it('assigns each of 5,000 entries with 200 labels to a layer', () => {
  const { foreground, backgroundLines, backgroundDots } = assignSeriesLayers(
    buildTrend(createLongHistory(5000, 200)).seriesList,
  );
  const linePoints = [...foreground.map(({ series }) => series), ...backgroundLines].flatMap(
    ({ points }) => points,
  );
  expect(new Set([...linePoints, ...backgroundDots]).size).toBe(5000);
});
