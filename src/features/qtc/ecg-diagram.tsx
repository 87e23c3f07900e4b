import type { ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';

import { Chart, ChartLine } from '@/ui/charts/chart';
import { ChartText } from '@/ui/charts/chart-text';
import { listMultiples } from '@/ui/charts/ticks';
import { useCardContentWidth } from '@/ui/layout/use-layout';
import type { ColorName } from '@/ui/theme/colors';
import { useThemeColors } from '@/ui/theme/theme-root';

// All coordinates are in small boxes.
const COLUMN_COUNT = 40;
const ROW_COUNT = 25;
const BASELINE_Y = 15;

/** P wave, PR segment, a QRS of 2 boxes, ST segment and T wave. QRS onset is 4 boxes from the start. */
const BEAT_PATH =
  'c.6 0 .6 -1.3 1.3 -1.3s.7 1.3 1.3 1.3h1.4l.4 .9l.6 -10l.6 11.3l.4 -2.2h2.6c1.6 0 2 -3 3.1 -3s1.2 3 2.3 3';
const TRACE_PATH = `M0 ${BASELINE_Y}h2${BEAT_PATH}h6${BEAT_PATH}h4`;

interface IntervalMark {
  name: string;
  color: ColorName;
  startX: number;
  endX: number;
  /** The height of the bracket, which extends to traceY at both ends. */
  bracketY: number;
  traceY: number;
  labelY: number;
}

const INTERVAL_MARKS: IntervalMark[] = [
  { name: 'RR', color: 'seriesBlue', startX: 7, endX: 27, bracketY: 3.6, traceY: 5.2, labelY: 2 },
  { name: 'QT', color: 'brand', startX: 6, endX: 16, bracketY: 20.5, traceY: BASELINE_Y, labelY: 22.4 },
  {
    name: 'QRS',
    color: 'seriesViolet',
    startX: 26,
    endX: 28,
    bracketY: 20.5,
    traceY: BASELINE_Y,
    labelY: 22.4,
  },
];

function createGridPath(step: number): string {
  const columns = listMultiples(step, 0, COLUMN_COUNT).map((x) => `M${x} 0V${ROW_COUNT}`);
  const rows = listMultiples(step, 0, ROW_COUNT).map((y) => `M0 ${y}H${COLUMN_COUNT}`);
  return [...columns, ...rows].join('');
}

export function EcgDiagram(): ReactElement {
  const colors = useThemeColors();
  const width = useCardContentWidth();
  const boxSize = width / COLUMN_COUNT;
  return (
    <Chart
      width={width}
      height={ROW_COUNT * boxSize}
      summary="Two beats on ECG paper, with a QT of 10 small boxes, a QRS of 2 and an RR of 20 marked."
    >
      <G transform={`scale(${boxSize})`}>
        <Rect width={COLUMN_COUNT} height={ROW_COUNT} fill={colors.ecgPaper} />
        <ChartLine path={createGridPath(1)} color="ecgMinorGrid" width={0.08} />
        <ChartLine path={createGridPath(5)} color="ecgMajorGrid" width={0.13} />
        {INTERVAL_MARKS.map(({ name, color, startX, endX, bracketY, traceY }) => (
          <ChartLine
            key={name}
            path={`M${startX} ${traceY}V${bracketY}H${endX}V${traceY}`}
            color={color}
            width={0.18}
          />
        ))}
        <ChartLine path={TRACE_PATH} color="text" width={0.26} />
      </G>
      {INTERVAL_MARKS.map(({ name, color, startX, endX, labelY }) => (
        <ChartText
          key={name}
          text={`${name} · ${endX - startX} boxes`}
          x={((startX + endX) / 2) * boxSize}
          y={labelY * boxSize}
          color={color}
          isStrong
        />
      ))}
    </Chart>
  );
}
