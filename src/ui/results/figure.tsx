import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Caption } from '../app-text';

interface FigureTextProps {
  /** Undefined while there is no result. */
  text: string | undefined;
  isMain?: boolean;
}

export function FigureText({ text, isMain = false }: FigureTextProps): ReactElement {
  return (
    <AppText variant={isMain ? 'mainFigure' : 'figure'} color={text === undefined ? 'textSecondary' : 'text'}>
      {text ?? '—'}
    </AppText>
  );
}

/** A number followed by its unit or a short caption on the same baseline. */
export function Figure({ text, isMain, caption }: FigureTextProps & { caption: string }): ReactElement {
  return (
    <View accessible className="max-w-full flex-row flex-wrap items-baseline gap-x-1.5">
      <FigureText text={text} isMain={isMain} />
      <Caption className="max-w-full">{caption}</Caption>
    </View>
  );
}
