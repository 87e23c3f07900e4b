import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { SCALE_IDS, type ScaleId } from '@/content/scales';

import { NotFoundScreen } from '../navigation/not-found-screen';

/** Creates a route that validates its "scale" parameter and passes it to ScaleScreen. */
export function withScaleParam(ScaleScreen: ComponentType<{ scaleId: ScaleId }>): ComponentType {
  return function ScaleRoute(): ReactElement {
    const { scale } = useLocalSearchParams();
    const scaleId = SCALE_IDS.find((id) => id === scale);
    return scaleId ? <ScaleScreen key={scaleId} scaleId={scaleId} /> : <NotFoundScreen />;
  };
}
