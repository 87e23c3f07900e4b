import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Caption } from '../app-text';

interface FigureProps {
  text: string;
  caption: string;
  isMain?: boolean;
}

/** A number followed by its unit or a short caption on the same baseline. */
export function Figure({ text, caption, isMain = false }: FigureProps): ReactElement {
  return (
    <View accessible className="max-w-full flex-row flex-wrap items-baseline gap-x-1.5">
      <AppText variant={isMain ? 'mainFigure' : 'figure'}>{text}</AppText>
      <Caption className="max-w-full">{caption}</Caption>
    </View>
  );
}
