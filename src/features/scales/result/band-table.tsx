import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatBandRange, type ScaleResult } from '@/domain/scales/score-scale';
import { AppText } from '@/ui/app-text';
import { ListCard } from '@/ui/layout/list-card';
import { Section } from '@/ui/layout/section';
import { Chip } from '@/ui/results/chip';
import { useThemeColors } from '@/ui/theme/theme-root';
import { getSeverityTone } from '@/ui/theme/tones';

export function BandTable({ result }: { result: ScaleResult }): ReactElement {
  const colors = useThemeColors();
  return (
    <Section title="Severity bands">
      <ListCard>
        {result.scale.bands.map((band) => {
          const tone = getSeverityTone(band.severity);
          const isCurrent = band === result.band;
          return (
            <View key={band.name} accessible className="flex-row flex-wrap items-center gap-x-2.5 py-2.5">
              <View className="size-2.5 rounded-full" style={{ backgroundColor: colors[`${tone}Stroke`] }} />
              <AppText variant="arithmetic" color="textSecondary" className="min-w-12">
                {formatBandRange(result.scale, band)}
              </AppText>
              <AppText variant={isCurrent ? 'detailStrong' : 'detail'} className="grow">
                {band.name}
              </AppText>
              {isCurrent && <Chip title="This score" tone={tone} />}
            </View>
          );
        })}
      </ListCard>
    </Section>
  );
}
