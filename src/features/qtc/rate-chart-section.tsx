import { type ReactElement, useDeferredValue } from 'react';

import type { QtcInput } from '@/domain/qtc/calculate-qtc';
import { QTC_FORMULAS } from '@/domain/qtc/qtc-formulas';
import { Caption } from '@/ui/app-text';
import { Legend, LineLegendItem } from '@/ui/charts/legend';
import { Card } from '@/ui/layout/card';
import { Section } from '@/ui/layout/section';

import { FORMULA_LINE_STYLES, RateChart } from './rate-chart';

export function RateChartSection({ input }: { input: QtcInput }): ReactElement | null {
  // The chart is below the results, so it renders after them and does not delay a keystroke.
  const chartInput = useDeferredValue<QtcInput | null>(input, null);
  if (!chartInput) return null;
  return (
    <Section title="How rate changes each formula">
      <Card className="gap-2.5">
        <RateChart reading={chartInput.reading} sex={chartInput.sex} />
        <Legend>
          {QTC_FORMULAS.map(({ id, name }) => (
            <LineLegendItem key={id} title={name} lineStyle={FORMULA_LINE_STYLES[id]} />
          ))}
        </Legend>
        <Caption>
          QT held at {chartInput.reading.qtMs} ms. All four agree at 60 bpm. Shading marks the prolonged and
          high-risk ranges.
        </Caption>
      </Card>
    </Section>
  );
}
