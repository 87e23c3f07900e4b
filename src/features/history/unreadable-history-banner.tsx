import type { ReactElement } from 'react';

import { loadHistory } from '@/store/history/history-thunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { Button } from '@/ui/controls/button';
import { Banner } from '@/ui/feedback/banner';
import { useShowToast } from '@/ui/feedback/toast';

export function UnreadableHistoryBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const isUnreadable = useAppSelector((state) => state.history.status === 'unreadable');

  async function retryRead(): Promise<void> {
    const entries = await dispatch(loadHistory());
    if (!entries) showToast({ message: 'Saved scores still cannot be read.', isError: true });
  }

  if (!isUnreadable) return null;
  return (
    <Banner
      tone="warning"
      title="History unavailable"
      detail="Saved scores could not be read, and have been left untouched. The calculators still work."
    >
      <Button title="Retry" variant="secondary" onPress={retryRead} />
    </Banner>
  );
}
