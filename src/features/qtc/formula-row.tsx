import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/ui/app-text';
import { useIsCompactLayout } from '@/ui/layout/use-layout';
import { ArithmeticLines } from '@/ui/results/arithmetic-lines';

interface FormulaRowProps {
  name: string;
  valueText: string;
  arithmeticLines: string[];
  /** Null keeps the chip's column, so that the values of neighbouring rows stay aligned. */
  chip?: ReactNode;
}

export function FormulaRow({ name, valueText, arithmeticLines, chip }: FormulaRowProps): ReactElement {
  const isCompact = useIsCompactLayout();
  return (
    <View accessible className="py-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-1.5">
        <AppText variant="bodyStrong" className={isCompact ? 'w-full' : 'grow'}>
          {name}
        </AppText>
        <AppText variant="figure">{valueText}</AppText>
        {chip !== undefined && <View className="min-w-[90px] items-end">{chip}</View>}
      </View>
      <ArithmeticLines lines={arithmeticLines} />
    </View>
  );
}
