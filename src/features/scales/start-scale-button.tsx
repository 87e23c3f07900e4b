import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { type ScaleId, SCALES } from '@/content/scales';
import { startScaleForm } from '@/store/forms/form-thunks';
import { useAppDispatch } from '@/store/hooks';
import { Button } from '@/ui/controls/button';

export function StartScaleButton({ scaleId }: { scaleId: ScaleId }): ReactElement {
  const dispatch = useAppDispatch();

  function openForm(): void {
    dispatch(startScaleForm(scaleId));
    router.navigate(`/scales/${scaleId}`);
  }

  return <Button title={`Start ${SCALES[scaleId].name}`} onPress={openForm} />;
}
