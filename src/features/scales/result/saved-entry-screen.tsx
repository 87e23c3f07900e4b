import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { SCALES } from '@/content/scales';
import { formatDay } from '@/domain/dates';
import { selectEntry } from '@/store/history/history-selectors';
import { useAppSelector } from '@/store/hooks';
import { Button } from '@/ui/controls/button';
import { StackScreen } from '@/ui/layout/screen';
import { ScrollPage } from '@/ui/layout/scroll-page';

import { DeleteEntryDialog } from '../../history/delete-entry-dialog';
import { UnreadableHistoryBanner } from '../../history/unreadable-history-banner';
import { NotFoundScreen } from '../../navigation/not-found-screen';

import { ScaleResultView } from './scale-result-view';

export function SavedEntryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = useAppSelector((state) => selectEntry(state, id));
  const isHistoryReady = useAppSelector((state) => state.history.status === 'ready');
  const [isConfirming, setIsConfirming] = useState(false);

  // After a deletion, the screen stays mounted without its entry until the transition ends.
  const isClosing = !useIsFocused() && !entry;
  if (!isHistoryReady || isClosing) {
    return (
      <StackScreen title="Saved score">
        <ScrollPage>
          <UnreadableHistoryBanner />
        </ScrollPage>
      </StackScreen>
    );
  }
  if (!entry) {
    return <NotFoundScreen title="This score is not in history" message="It may have been deleted." />;
  }

  return (
    <StackScreen title={`${SCALES[entry.scale].name} · ${formatDay(entry.createdAt)}`}>
      <ScrollPage>
        <ScaleResultView
          entry={entry}
          historyAction={
            <Button
              title="Delete this score"
              icon="delete"
              variant="destructiveSecondary"
              onPress={() => setIsConfirming(true)}
            />
          }
        />
      </ScrollPage>
      {isConfirming && (
        <DeleteEntryDialog
          entry={entry}
          onClose={() => setIsConfirming(false)}
          onConfirm={() => router.back()}
        />
      )}
    </StackScreen>
  );
}
