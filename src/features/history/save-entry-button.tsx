import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { MAX_ENTRY_COUNT, type ScaleEntry } from '@/domain/scales/scale-entry';
import { selectEntry } from '@/store/history/history-selectors';
import { saveEntry, type WriteOutcome } from '@/store/history/history-thunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { AppText } from '@/ui/app-text';
import { Button } from '@/ui/controls/button';
import { Banner } from '@/ui/feedback/banner';
import { playLightHaptic } from '@/ui/feedback/haptics';
import { useShowToast } from '@/ui/feedback/toast';
import { Icon } from '@/ui/icon';

function SavedStatus(): ReactElement {
  return (
    <View className="min-h-control flex-row items-center justify-center gap-2 rounded-full bg-brandTint px-margin">
      <Icon name="check" color="brand" size={18} />
      <AppText variant="bodyStrong" color="brand" className="shrink">
        In history
      </AppText>
    </View>
  );
}

export function SaveEntryButton({ entry }: { entry: ScaleEntry }): ReactElement | null {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const isHistoryEnabled = useAppSelector((state) => state.settings.values.historyEnabled);
  const isSaved = useAppSelector((state) => selectEntry(state, entry.id) !== undefined);
  const [lastOutcome, setLastOutcome] = useState<WriteOutcome | null>(null);

  async function saveToHistory(): Promise<void> {
    setLastOutcome(null);
    const outcome = await dispatch(saveEntry(entry));
    setLastOutcome(outcome);
    if (outcome !== 'stored') return;
    playLightHaptic();
    showToast({ message: 'Saved' });
  }

  if (!isHistoryEnabled) return null;
  if (isSaved) return <SavedStatus />;
  return (
    <>
      <Button title="Save to history" onPress={saveToHistory} />
      {lastOutcome === 'unavailable' && (
        <Banner
          tone="warning"
          title="History unavailable"
          detail="This score was not saved. Try again, or copy it."
        />
      )}
      {lastOutcome === 'full' && (
        <Banner
          tone="warning"
          title="History is full"
          detail={`This score was not saved. History holds ${MAX_ENTRY_COUNT} scores; delete some in Trends to make room.`}
        >
          <Button
            title="Open Trends"
            variant="secondary"
            onPress={() => router.navigate(`/scales/${entry.scale}/trends`)}
          />
        </Banner>
      )}
    </>
  );
}
