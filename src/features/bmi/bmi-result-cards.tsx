import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { BMI_CATEGORIES, SIGNIFICANT_GAIN_FLAG } from '@/content/bmi';
import { summarizeBmi, summarizeWeightChange } from '@/domain/bmi/bmi-export';
import type { Bmi } from '@/domain/bmi/calculate-bmi';
import type { WeightChange } from '@/domain/bmi/weight-change';
import { Caption, Label } from '@/ui/app-text';
import { useAnnouncement } from '@/ui/feedback/use-announcement';
import { Card } from '@/ui/layout/card';
import { ArithmeticLines } from '@/ui/results/arithmetic-lines';
import { BandScale, type BandSegment } from '@/ui/results/band-scale';
import { Chip } from '@/ui/results/chip';
import { Figure } from '@/ui/results/figure';
import { getSeverityTone } from '@/ui/theme/tones';

const SCALE_START = 13;
const SCALE_END = 45;

const CATEGORY_SEGMENTS: BandSegment[] = BMI_CATEGORIES.map(({ minimum, severity }) => ({
  start: Math.max(minimum, SCALE_START),
  tone: getSeverityTone(severity),
}));

function CardHeading({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-1">
      <Label role="heading">{title}</Label>
      {children}
    </View>
  );
}

/** Shown in place of a result while its input is incomplete or invalid. */
export function PendingResultCard({
  title,
  formula,
  hint,
}: Record<'title' | 'formula' | 'hint', string>): ReactElement {
  return (
    <Card className="gap-1">
      <CardHeading title={title} />
      <ArithmeticLines lines={[formula]} color="text" />
      <Caption>{hint}</Caption>
    </Card>
  );
}

export function BmiCard({ bmi }: { bmi: Bmi }): ReactElement {
  useAnnouncement(summarizeBmi(bmi));
  const tone = getSeverityTone(bmi.category.severity);
  return (
    <Card accentTone={tone} className="gap-0.5">
      <CardHeading title="Body mass index">
        <Chip title={bmi.category.name} tone={tone} />
      </CardHeading>
      <Figure text={bmi.text} caption="kg/m²" isMain />
      <BandScale segments={CATEGORY_SEGMENTS} end={SCALE_END} value={bmi.value} />
      <ArithmeticLines lines={bmi.arithmeticLines} color="text" />
      <Caption>WHO categories for adults, outside pregnancy.</Caption>
    </Card>
  );
}

export function WeightChangeCard({ change }: { change: WeightChange }): ReactElement {
  useAnnouncement(summarizeWeightChange(change));
  return (
    <Card accentTone={change.isSignificantGain ? 'severity2' : undefined} className="gap-0.5">
      <CardHeading title="Weight change">
        {change.isSignificantGain && <Chip title={SIGNIFICANT_GAIN_FLAG} tone="severity2" />}
      </CardHeading>
      <Figure text={change.percentText} caption={change.differenceText} isMain />
      <ArithmeticLines lines={change.arithmeticLines} color="text" />
      <Caption className="mt-1">{change.threshold.summary}</Caption>
      <Caption>{change.threshold.arithmetic}</Caption>
    </Card>
  );
}
