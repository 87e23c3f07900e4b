import type { ReactElement } from 'react';
import { View } from 'react-native';

import { METHODS } from '@/content/equivalence';
import type { MethodResult } from '@/domain/equivalence/calculate-equivalence';
import { summarizeTotal } from '@/domain/equivalence/equivalence-export';
import { AppText, Caption, Label } from '@/ui/app-text';
import { useAnnouncement } from '@/ui/feedback/use-announcement';
import { HeroCard } from '@/ui/layout/hero-card';
import { ArithmeticLines } from '@/ui/results/arithmetic-lines';

export function TotalCard({ result }: { result: MethodResult }): ReactElement {
  useAnnouncement(summarizeTotal(result));
  const { total, heading, exclusionNote, rows } = result;
  const method = METHODS[result.methodId];

  if (!total) {
    const hasReference = rows.some((row) => row.referenceNote !== null);
    return (
      <HeroCard>
        <Label color="tabInactive">No total</Label>
        {/* The same height as the figure, so that the first digit of a dose does not move its field. */}
        <View className="min-h-10 justify-center">
          <AppText variant="headerTitle" color="white">
            {hasReference ? 'Complete the dose below' : 'Not covered by this method'}
          </AppText>
        </View>
        <Caption color="tabInactive">{method.basis}</Caption>
      </HeroCard>
    );
  }

  return (
    <HeroCard>
      <Label color="tabInactive">{heading}</Label>
      <View accessible className="flex-row flex-wrap items-baseline gap-x-1.5">
        <AppText variant="mainFigure" color="white">
          {total.text}
        </AppText>
        <AppText variant="bodyStrong" color="white" className="max-w-full">
          {method.unit}
        </AppText>
      </View>
      <ArithmeticLines lines={total.arithmeticLines} color="white" />
      <Caption color="tabInactive">{method.basis}</Caption>
      {exclusionNote !== null && (
        <AppText variant="detailStrong" color="white">
          {exclusionNote}
        </AppText>
      )}
    </HeroCard>
  );
}
