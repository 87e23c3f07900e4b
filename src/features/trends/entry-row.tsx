import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { ITEM_9_FLAG } from '@/content/scales';
import { formatDay, formatTime } from '@/domain/dates';
import type { ScaleEntry } from '@/domain/scales/scale-entry';
import { classifyTotal } from '@/domain/scales/score-scale';
import { AppText, Caption } from '@/ui/app-text';
import { SwipeToDelete } from '@/ui/controls/swipe-to-delete';
import { Card } from '@/ui/layout/card';
import { useIsCompactLayout } from '@/ui/layout/use-layout';
import { getSeverityTone } from '@/ui/theme/tones';

import { BandChip } from '../scales/band-chip';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface EntryRowProps {
  entry: ScaleEntry;
  onDelete: (entry: ScaleEntry) => void;
}

export function EntryRow({ entry, onDelete }: EntryRowProps): ReactElement {
  const isCompact = useIsCompactLayout();
  const band = classifyTotal(entry.scale, entry.total);
  const day = formatDay(entry.createdAt);
  const details = [formatTime(entry.createdAt), entry.label].filter(Boolean);
  const accessibleName = [
    `Total ${entry.total}`,
    band.name,
    day,
    ...details,
    entry.item9Positive && ITEM_9_FLAG,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <View className="pb-2.5">
      <SwipeToDelete onDelete={() => onDelete(entry)}>
        <Pressable
          role="button"
          aria-label={accessibleName}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          className="active:opacity-80"
          onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && onDelete(entry)}
          onPress={() => router.navigate({ pathname: '/scales/entry/[id]', params: { id: entry.id } })}
        >
          <Card
            accentTone={getSeverityTone(band.severity)}
            hasPaddedRows
            className="flex-row items-center gap-gap"
          >
            <AppText variant="figure" className="min-w-7 text-center">
              {entry.total}
            </AppText>
            <View
              className={`flex-1 justify-between gap-1 py-1.5 ${isCompact ? 'items-start' : 'flex-row items-center'}`}
            >
              <View className="max-w-full shrink">
                <AppText variant="bodyStrong">{day}</AppText>
                <Caption>{details.join(' · ')}</Caption>
                {entry.item9Positive && (
                  <AppText variant="captionStrong" color="destructive">
                    {ITEM_9_FLAG}
                  </AppText>
                )}
              </View>
              <BandChip entry={entry} />
            </View>
          </Card>
        </Pressable>
      </SwipeToDelete>
    </View>
  );
}
