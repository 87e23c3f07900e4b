import { type ReactElement, useEffect } from 'react';

import { ITEM_9_ALERT, type ScaleId } from '@/content/scales';
import { isItem9Positive } from '@/domain/scales/score-scale';
import { useAppSelector } from '@/store/hooks';
import { Banner } from '@/ui/feedback/banner';
import { playLightHaptic } from '@/ui/feedback/haptics';

export function Item9FormBanner({ scaleId }: { scaleId: ScaleId }): ReactElement | null {
  const isPositive = useAppSelector((state) =>
    isItem9Positive(scaleId, state.scaleForms[scaleId].values.answers),
  );
  useEffect(() => {
    if (isPositive) playLightHaptic();
  }, [isPositive]);

  return isPositive ? <Banner tone="danger" title={ITEM_9_ALERT} /> : null;
}
