import type { ReactElement } from 'react';
import { View } from 'react-native';

import { summarizeScaleResult } from '@/domain/scales/scale-export';
import { formatBandRange, type ScaleResult } from '@/domain/scales/score-scale';
import { AppText, Caption, Label } from '@/ui/app-text';
import { useAnnouncement } from '@/ui/feedback/use-announcement';
import { Card } from '@/ui/layout/card';
import { Divider } from '@/ui/layout/list-card';
import { useIsCompactLayout } from '@/ui/layout/use-layout';
import { ArithmeticLines } from '@/ui/results/arithmetic-lines';
import { BandScale } from '@/ui/results/band-scale';
import { ScoreRing } from '@/ui/results/score-ring';
import { getSeverityTone, getToneColorOnCard } from '@/ui/theme/tones';

export function ScoreCard({ result, label }: { result: ScaleResult; label: string | null }): ReactElement {
  useAnnouncement(summarizeScaleResult(result));
  const isCompact = useIsCompactLayout();
  const { scale, total, band, arithmetic } = result;
  const tone = getSeverityTone(band.severity);
  const segments = scale.bands.map(({ minimum, severity }) => ({
    start: minimum,
    tone: getSeverityTone(severity),
  }));

  return (
    <Card accentTone={tone} className="gap-2">
      <View className={isCompact ? 'gap-2' : 'flex-row items-center gap-4'}>
        <ScoreRing value={total} maximum={scale.maximumTotal} tone={tone} />
        <View className="shrink gap-0.5">
          <AppText role="heading" variant="heading" color={getToneColorOnCard(tone)}>
            {band.name}
          </AppText>
          <Caption>Band {formatBandRange(scale, band)}. Symptom severity, not a diagnosis.</Caption>
          {label !== null && <AppText variant="captionStrong">Label: {label}</AppText>}
        </View>
      </View>
      {/* Each whole total occupies one unit of the scale, and the marker is centred in its unit. */}
      <BandScale segments={segments} end={scale.maximumTotal + 1} value={total + 0.5} />
      <Divider />
      <View className="mt-0.5 gap-1">
        <Label>Sum of items</Label>
        <ArithmeticLines lines={[arithmetic]} color="text" />
      </View>
    </Card>
  );
}
