import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ScaleId, SCALES } from '@/content/scales';
import { AppText, Caption } from '@/ui/app-text';
import { Button } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';

import { StartScaleButton } from '../start-scale-button';

import { LatestScore } from './latest-score';

export function ScaleCard({ scaleId }: { scaleId: ScaleId }): ReactElement {
  const { name, purpose, items } = SCALES[scaleId];

  return (
    <Card className="gap-card">
      <View>
        <AppText role="heading" variant="heading">
          {name}
        </AppText>
        <Caption>
          {purpose} · {items.length} items
        </Caption>
      </View>
      <View className="min-h-[68px] flex-row flex-wrap content-center items-center justify-between gap-1 rounded-field border border-border bg-cardInset p-3">
        <LatestScore scaleId={scaleId} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <View className="grow-[20]">
          <StartScaleButton scaleId={scaleId} />
        </View>
        <View className="grow">
          <Button
            title="Trends"
            hint={name}
            icon="lineChart"
            variant="secondary"
            onPress={() => router.navigate(`/scales/${scaleId}/trends`)}
          />
        </View>
      </View>
    </Card>
  );
}
