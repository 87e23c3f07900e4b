import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { BMI_CATEGORIES, BMI_FORMULA, SIGNIFICANT_GAIN_FLAG, WEIGHT_CHANGE_FORMULA } from '@/content/bmi';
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

// Without a result, each card shows its formula, so a keystroke updates views and creates few.

export function BmiCard({ bmi }: { bmi: Bmi | null }): ReactElement {
  useAnnouncement(bmi && summarizeBmi(bmi));
  const tone = getSeverityTone(bmi && bmi.category.severity);
  return (
    <Card accentTone={bmi ? tone : undefined} className="gap-0.5">
      <CardHeading title="Body mass index">
        {bmi && <Chip title={bmi.category.name} tone={tone} />}
      </CardHeading>
      <Figure text={bmi?.text} caption="kg/m²" isMain />
      <BandScale segments={CATEGORY_SEGMENTS} end={SCALE_END} value={bmi && bmi.value} />
      <ArithmeticLines lines={bmi?.arithmeticLines ?? [BMI_FORMULA]} color="text" />
      <Caption>
        {bmi ? 'WHO categories for adults, outside pregnancy.' : 'Enter the height and the weight.'}
      </Caption>
    </Card>
  );
}

export function WeightChangeCard({ change }: { change: WeightChange | null }): ReactElement {
  useAnnouncement(change && summarizeWeightChange(change));
  return (
    <Card accentTone={change?.isSignificantGain ? 'severity2' : undefined} className="gap-0.5">
      <CardHeading title="Weight change">
        {change?.isSignificantGain && <Chip title={SIGNIFICANT_GAIN_FLAG} tone="severity2" />}
      </CardHeading>
      <Figure text={change?.percentText} caption={change?.differenceText ?? '%'} isMain />
      <ArithmeticLines lines={change?.arithmeticLines ?? [WEIGHT_CHANGE_FORMULA]} color="text" />
      <Caption>{change?.threshold.summary ?? 'Enter the weight and a baseline weight.'}</Caption>
      {change && <Caption>{change.threshold.arithmetic}</Caption>}
    </Card>
  );
}
