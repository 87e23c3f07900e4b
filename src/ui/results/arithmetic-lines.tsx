import type { ReactElement } from 'react';

import { AppText } from '../app-text';
import type { ColorName } from '../theme/colors';

export function ArithmeticLines({
  lines,
  color = 'textSecondary',
}: {
  lines: string[];
  color?: ColorName;
}): ReactElement[] {
  return lines.map((line, lineIndex) => (
    <AppText key={lineIndex} variant="arithmetic" color={color}>
      {line}
    </AppText>
  ));
}
