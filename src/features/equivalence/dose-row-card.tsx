import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { ROUTE_NAMES } from '@/content/drugs';
import type { MethodId } from '@/content/equivalence';
import { calculateEquivalenceRow } from '@/domain/equivalence/calculate-equivalence';
import { type DoseRowValues, parseDoseRow } from '@/domain/equivalence/equivalence-form';
import { removeDoseRow } from '@/store/forms/equivalence-form-slice';
import { useAppDispatch } from '@/store/hooks';
import { AppText } from '@/ui/app-text';
import { IconButton } from '@/ui/controls/icon-button';
import { Icon } from '@/ui/icon';
import { Card } from '@/ui/layout/card';
import { Divider } from '@/ui/layout/list-card';
import { Chip } from '@/ui/results/chip';

import { DoseInputs } from './dose-inputs';
import { DoseRowResult } from './dose-row-result';
import { openDrugPicker } from './open-drug-picker';

export function DoseRowCard({
  values,
  methodId,
}: {
  values: DoseRowValues;
  methodId: MethodId;
}): ReactElement {
  const dispatch = useAppDispatch();
  const parsedRow = parseDoseRow(values);
  const { displayName, route } = parsedRow.drug;
  const { rowId } = values;

  return (
    <Card className="gap-2">
      <View className="-my-2 -mr-3 flex-row items-start">
        <Pressable
          role="button"
          accessibilityHint="Changes the drug"
          className="min-h-target flex-1 flex-row flex-wrap content-center items-center gap-x-2 gap-y-1 py-2.5 active:opacity-60"
          onPress={() => openDrugPicker(rowId)}
        >
          <AppText variant="rowStrong">{displayName}</AppText>
          <View className="flex-row items-center gap-1.5">
            <Chip title={ROUTE_NAMES[route]} />
            <Icon name="chevronDown" color="textSecondary" size={14} />
          </View>
        </Pressable>
        <IconButton
          icon="close"
          color="textSecondary"
          accessibleName={`Remove ${displayName}`}
          onPress={() => dispatch(removeDoseRow(rowId))}
        />
      </View>
      <DoseInputs values={values} parsedRow={parsedRow} />
      <Divider />
      <DoseRowResult row={calculateEquivalenceRow(parsedRow, methodId)} methodId={methodId} />
    </Card>
  );
}
