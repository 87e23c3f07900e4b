import type { ReactElement } from 'react';

import type { ScaleId } from '@/content/scales';
import { useAppSelector } from '@/store/hooks';
import { EmptyState } from '@/ui/feedback/empty-state';
import { Card } from '@/ui/layout/card';

import { StartScaleButton } from '../scales/start-scale-button';

export function EmptyTrendCard({ scaleId }: { scaleId: ScaleId }): ReactElement | null {
  const isHistoryReady = useAppSelector((state) => state.history.status === 'ready');
  const isHistoryEnabled = useAppSelector((state) => state.settings.values.historyEnabled);
  if (!isHistoryReady) return null;

  const message = isHistoryEnabled
    ? 'Save results under the same label to follow them over time.'
    : 'History is off. Turn it on in About to save scores.';
  return (
    <Card className="mt-1">
      <EmptyState icon="lineChart" title="No saved scores yet." message={message}>
        <StartScaleButton scaleId={scaleId} />
      </EmptyState>
    </Card>
  );
}
