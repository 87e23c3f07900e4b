import type { ReactElement } from 'react';
import { View } from 'react-native';

import { QTC_FORMULAS } from '@/domain/qtc/qtc-formulas';
import { AppText, Caption } from '@/ui/app-text';
import { ListCard } from '@/ui/layout/list-card';
import { ArithmeticLines } from '@/ui/results/arithmetic-lines';

/** Shown in place of the results while the input is incomplete or invalid. */
export function QtcFormulasCard(): ReactElement {
  return (
    <ListCard>
      <Caption className="py-2.5">Enter the measured QT (not the printed QTc), the rate and the sex.</Caption>
      {QTC_FORMULAS.map(({ id, name, notation }) => (
        <View key={id} accessible className="flex-row flex-wrap items-center justify-between gap-x-2 py-2.5">
          <AppText variant="bodyStrong">{name}</AppText>
          <ArithmeticLines lines={[notation]} />
        </View>
      ))}
    </ListCard>
  );
}
