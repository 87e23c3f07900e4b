import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Caption } from '@/ui/app-text';
import { useIsCompactLayout } from '@/ui/layout/use-layout';
import { ArithmeticLines } from '@/ui/results/arithmetic-lines';
import { FigureText } from '@/ui/results/figure';

interface FormulaRowProps {
  name: string;
  valueText: string | undefined;
  notation?: string;
  arithmeticLines: string[];
  /** Null keeps the chip's column, so that the values of neighbouring rows stay aligned. */
  chip?: ReactNode;
}

export function FormulaRow({
  name,
  valueText,
  notation,
  arithmeticLines,
  chip,
}: FormulaRowProps): ReactElement {
  const isCompact = useIsCompactLayout();
  return (
    <View accessible className="py-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-1.5">
        <AppText variant="bodyStrong" className={isCompact ? 'w-full' : 'grow'}>
          {name}
        </AppText>
        <FigureText text={valueText} />
        {chip !== undefined && <View className="min-w-[96px] items-end">{chip}</View>}
      </View>
      {notation !== undefined && <Caption color="text">{notation}</Caption>}
      <ArithmeticLines lines={arithmeticLines} />
    </View>
  );
}
