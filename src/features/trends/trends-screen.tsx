import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { SCORE_CHANGE_REFERENCES } from '@/content/references';
import { SCALE_IDS, type ScaleId, SCALES } from '@/content/scales';
import type { ScaleEntry } from '@/domain/scales/scale-entry';
import { selectTrend } from '@/store/history/history-selectors';
import { useAppSelector } from '@/store/hooks';
import { Label } from '@/ui/app-text';
import { SegmentedControl } from '@/ui/controls/segmented-control';
import { ListPage } from '@/ui/layout/list-page';
import { StackScreen } from '@/ui/layout/screen';

import { DeleteEntryDialog } from '../history/delete-entry-dialog';
import { UnreadableHistoryBanner } from '../history/unreadable-history-banner';
import { ReferenceSections } from '../results/reference-sections';

import { EmptyTrendCard } from './empty-trend-card';
import { EntryRow } from './entry-row';
import { LabelFilter } from './label-filter';
import { TrendCard } from './trend-card';

const SCALE_OPTIONS = SCALE_IDS.map((scaleId) => ({ value: scaleId, title: SCALES[scaleId].name }));

export function TrendsScreen({ scaleId: initialScaleId }: { scaleId: ScaleId }): ReactElement {
  const [scaleId, setScaleId] = useState(initialScaleId);
  const [seriesKey, setSeriesKey] = useState<string | null>(null);
  const [entryToDelete, setEntryToDelete] = useState<ScaleEntry | null>(null);

  const trend = useAppSelector((state) => selectTrend(state, scaleId));
  const selectedSeries = trend.seriesList.find((series) => series.key === seriesKey) ?? null;
  const visibleTrend = selectedSeries
    ? { points: selectedSeries.points, seriesList: [selectedSeries] }
    : trend;
  const hasEntries = trend.points.length > 0;

  const header = (
    <View className="gap-2 pb-2 pt-gap">
      <SegmentedControl
        accessibleName="Scale"
        options={SCALE_OPTIONS}
        selectedValue={scaleId}
        onSelect={setScaleId}
      />
      <UnreadableHistoryBanner />
      {hasEntries ? (
        <>
          <LabelFilter
            seriesList={trend.seriesList}
            selectedSeries={selectedSeries}
            onSelect={setSeriesKey}
          />
          <TrendCard scale={SCALES[scaleId]} trend={visibleTrend} selectedSeries={selectedSeries} />
          <Label role="heading" className="mt-2.5">
            Saved scores · {visibleTrend.points.length}
          </Label>
        </>
      ) : (
        <EmptyTrendCard scaleId={scaleId} />
      )}
    </View>
  );
  const footer = (
    <View className="gap-gap">
      {hasEntries && <ReferenceSections references={SCORE_CHANGE_REFERENCES[scaleId]} />}
    </View>
  );

  return (
    <StackScreen title="Trends">
      <ListPage
        data={visibleTrend.points}
        initialNumToRender={3}
        keyExtractor={({ entry }) => entry.id}
        renderItem={({ item }) => <EntryRow entry={item.entry} onDelete={setEntryToDelete} />}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
      />
      {entryToDelete && <DeleteEntryDialog entry={entryToDelete} onClose={() => setEntryToDelete(null)} />}
    </StackScreen>
  );
}
