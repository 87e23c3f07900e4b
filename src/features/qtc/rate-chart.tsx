import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';

import { HIGH_RISK_FROM_MS, PROLONGED_ABOVE_MS, type Sex } from '@/content/qtc';
import { formatTrimmed } from '@/domain/numbers/number-format';
import type { EcgReading, QtcFormulaId } from '@/domain/qtc/qtc-formulas';
import { convertRate } from '@/domain/qtc/rate';
import { sampleRateCurves } from '@/domain/qtc/rate-curves';
import { Chart, ChartBand, ChartLine, type LineStyle } from '@/ui/charts/chart';
import { ChartText } from '@/ui/charts/chart-text';
import { createLinearScale, createLinePath } from '@/ui/charts/geometry';
import { listMultiples, removeCrowdedTicks } from '@/ui/charts/ticks';
import { useCardContentWidth } from '@/ui/layout/use-layout';
import { useThemeColors } from '@/ui/theme/theme-root';

const HEIGHT = 214;
const PLOT = { left: 36, top: 20, bottom: 192 };
const VERTICAL_PADDING_MS = 20;

export const FORMULA_LINE_STYLES: Record<QtcFormulaId, LineStyle> = {
  bazett: { color: 'text' },
  fridericia: { color: 'seriesBlue' },
  framingham: { color: 'seriesViolet', dashPattern: [5, 4] },
  hodges: { color: 'seriesTeal', dashPattern: [0.5, 4] },
};

export function RateChart({ reading, sex }: { reading: EcgReading; sex: Sex }): ReactElement {
  const colors = useThemeColors();
  const width = useCardContentWidth();
  const right = width - 12;
  const { rangeBpm, curves } = sampleRateCurves(reading);
  const heartRateBpm = convertRate(reading.rate, 'bpm');
  const heartRateText = `${formatTrimmed(heartRateBpm, 1)} bpm`;
  const prolongedMs = PROLONGED_ABOVE_MS[sex];

  const plottedValuesMs = curves.flatMap(({ samples }) => samples.map(({ qtcMs }) => qtcMs));
  const minimumMs = Math.min(prolongedMs, ...plottedValuesMs) - VERTICAL_PADDING_MS;
  const maximumMs = Math.max(HIGH_RISK_FROM_MS, ...plottedValuesMs) + VERTICAL_PADDING_MS;
  const scaleX = createLinearScale([rangeBpm.minimum, rangeBpm.maximum], [PLOT.left, right]);
  const scaleY = createLinearScale([minimumMs, maximumMs], [PLOT.bottom, PLOT.top]);
  const rateTicks = removeCrowdedTicks(listMultiples(20, rangeBpm.minimum, rangeBpm.maximum), scaleX, 34);
  const qtcTicks = removeCrowdedTicks(
    [HIGH_RISK_FROM_MS, prolongedMs, ...listMultiples(100, minimumMs, maximumMs)],
    scaleY,
    15,
  );
  const markerX = scaleX(heartRateBpm);

  return (
    <Chart
      width={width}
      height={HEIGHT}
      summary={`QTc by four formulas for a QT of ${reading.qtMs} ms, from ${rangeBpm.minimum} to ${rangeBpm.maximum} bpm, with the entered rate of ${heartRateText} marked.`}
    >
      <ChartBand
        tone="severity3"
        left={PLOT.left}
        right={right}
        top={PLOT.top}
        bottom={scaleY(HIGH_RISK_FROM_MS)}
      />
      <ChartBand
        tone="severity1"
        left={PLOT.left}
        right={right}
        top={scaleY(HIGH_RISK_FROM_MS)}
        bottom={scaleY(prolongedMs)}
      />
      <ChartLine
        path={`M${PLOT.left} ${PLOT.bottom}H${right}M${markerX} ${PLOT.top}V${PLOT.bottom}`}
        color="textSecondary"
        width={1}
        opacity={0.6}
      />
      <ChartText text={heartRateText} x={Math.min(markerX, width - 32)} y={8} color="text" isStrong />
      {qtcTicks.map((tickMs) => (
        <ChartText
          key={tickMs}
          text={formatTrimmed(tickMs, 0)}
          x={PLOT.left - 5}
          y={scaleY(tickMs)}
          anchor="end"
        />
      ))}
      {rateTicks.map((tickBpm) => (
        <ChartText key={tickBpm} text={String(tickBpm)} x={scaleX(tickBpm)} y={PLOT.bottom + 13} />
      ))}
      {curves.map(({ formula, samples }) => (
        <G key={formula.id}>
          <ChartLine
            path={createLinePath(
              samples.map((sample) => ({ x: scaleX(sample.heartRateBpm), y: scaleY(sample.qtcMs) })),
            )}
            {...FORMULA_LINE_STYLES[formula.id]}
          />
          <Circle
            cx={markerX}
            cy={scaleY(formula.calculateQtcMs(reading))}
            r={3.5}
            fill={colors[FORMULA_LINE_STYLES[formula.id].color]}
          />
        </G>
      ))}
    </Chart>
  );
}
