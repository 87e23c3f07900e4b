import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ITEM_9_FLAG, type ScaleId, UNLABELLED_SERIES_CAPTION } from '@/content/scales';
import { formatDay } from '@/domain/dates';
import { selectTrend } from '@/store/history/history-selectors';
import { useAppSelector } from '@/store/hooks';
import { AppText, Caption } from '@/ui/app-text';
import { Icon } from '@/ui/icon';

import { BandChip } from '../band-chip';

import { EmptyMiniTrend, MiniTrend } from './mini-trend';

export function LatestScore({ scaleId }: { scaleId: ScaleId }): ReactElement {
  const historyStatus = useAppSelector((state) => state.history.status);
  const series = useAppSelector((state) => selectTrend(state, scaleId).seriesList[0]);
  const entry = series?.points[0]?.entry;

  if (historyStatus === 'loading') return <Caption>Loading saved scores…</Caption>;
  if (historyStatus === 'unreadable') return <Caption>Saved scores cannot be shown.</Caption>;
  if (!series || !entry) {
    return (
      <>
        <View className="flex-1">
          <AppText variant="bodyStrong">No history</AppText>
          <Caption>Saved scores appear here.</Caption>
        </View>
        <EmptyMiniTrend />
      </>
    );
  }

  return (
    <>
      <View accessible className="max-w-full flex-row flex-wrap items-center gap-x-2">
        <AppText variant="mainFigure">{entry.total}</AppText>
        <BandChip entry={entry} />
      </View>
      <MiniTrend scaleId={scaleId} series={series} />
      <View className="w-full gap-1">
        <Caption>{['Latest', formatDay(entry.createdAt), series.label].filter(Boolean).join(' · ')}</Caption>
        {entry.item9Positive && (
          <View className="flex-row items-center gap-1.5">
            <Icon name="flag" color="destructive" size={15} />
            <AppText variant="captionStrong" color="destructive">
              {ITEM_9_FLAG}
            </AppText>
          </View>
        )}
        {series.label === null && series.points.length > 1 && <Caption>{UNLABELLED_SERIES_CAPTION}</Caption>}
      </View>
    </>
  );
}
