import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { AppText } from '../app-text';

import { ChartLine, type LineStyle } from './chart';

export const LEGEND_SYMBOL_SIZE = 16;

export function Legend({ children }: PropsWithChildren): ReactElement {
  return <View className="flex-row flex-wrap justify-center gap-x-2.5 gap-y-1">{children}</View>;
}

/** Its children are SVG elements inside a square of LEGEND_SYMBOL_SIZE. */
export function LegendItem({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Svg width={LEGEND_SYMBOL_SIZE} height={LEGEND_SYMBOL_SIZE}>
        {children}
      </Svg>
      <AppText variant="small" color="textSecondary" className="min-w-0 shrink">
        {title}
      </AppText>
    </View>
  );
}

export function LineLegendItem({ title, lineStyle }: { title: string; lineStyle: LineStyle }): ReactElement {
  return (
    <LegendItem title={title}>
      <ChartLine path={`M1 ${LEGEND_SYMBOL_SIZE / 2}H${LEGEND_SYMBOL_SIZE - 1}`} {...lineStyle} />
    </LegendItem>
  );
}
