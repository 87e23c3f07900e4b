import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DrugRecord } from '@/content/drugs';
import {
  DOSE_RANGE_MG,
  type DoseRowValues,
  INTERVAL_RANGE_DAYS,
  isDosedDaily,
  type ParsedDoseRow,
} from '@/domain/equivalence/equivalence-form';
import { formatInterval, formatStrength } from '@/domain/equivalence/equivalence-format';
import { formatRange } from '@/domain/numbers/range';
import { updateDoseRow } from '@/store/forms/equivalence-form-slice';
import { useAppDispatch } from '@/store/hooks';
import { Label } from '@/ui/app-text';
import { OptionChips } from '@/ui/controls/option-chips';
import type { RadioGroupProps, RadioOption } from '@/ui/controls/radio-group';
import { type NumericFieldConfig, NumericFieldGroup } from '@/ui/fields/numeric-field-group';

function getDoseLabel(drug: DrugRecord): string {
  if (isDosedDaily(drug)) return 'Daily dose';
  return drug.route === 'depot' ? 'Dose per injection' : 'Dose each time';
}

function listStrengthOptions(drug: DrugRecord): RadioOption<string>[] {
  return drug.strengths.map((strength) => ({
    value: String(strength.baseMg),
    title: formatStrength(strength),
  }));
}

function listIntervalOptions(drug: DrugRecord): RadioOption<number | 'other'>[] {
  const listedOptions = drug.intervalOptionsDays.map((days) => ({
    value: days,
    title: formatInterval(days),
  }));
  return [...listedOptions, { value: 'other', title: 'Other' }];
}

function LabelledChips<Value>(props: RadioGroupProps<Value>): ReactElement {
  return (
    <View className="gap-0.5">
      <Label>{props.accessibleName}</Label>
      <OptionChips {...props} />
    </View>
  );
}

export function DoseInputs({
  values,
  parsedRow,
}: {
  values: DoseRowValues;
  parsedRow: ParsedDoseRow;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { drug, errors } = parsedRow;
  const { rowId } = values;

  function updateRow(changes: Partial<DoseRowValues>): void {
    dispatch(updateDoseRow({ rowId, changes }));
  }

  const doseField: NumericFieldConfig = {
    label: getDoseLabel(drug),
    unit: isDosedDaily(drug) ? 'mg/day' : 'mg',
    placeholder: `0–${DOSE_RANGE_MG.maximum}`,
    text: values.doseText,
    error: errors.dose,
    onChangeText: (doseText) => updateRow({ doseText }),
  };
  const otherIntervalField: NumericFieldConfig = {
    label: 'Other interval',
    unit: 'days',
    placeholder: formatRange(INTERVAL_RANGE_DAYS),
    text: values.otherIntervalText,
    error: errors.interval,
    onChangeText: (otherIntervalText) => updateRow({ otherIntervalText }),
  };

  return (
    <>
      {drug.strengths.length > 0 ? (
        <LabelledChips
          accessibleName="Strength"
          options={listStrengthOptions(drug)}
          selectedValue={values.doseText}
          onSelect={(doseText) => updateRow({ doseText })}
        />
      ) : (
        <NumericFieldGroup fields={[doseField]} />
      )}
      {!isDosedDaily(drug) && (
        <LabelledChips
          accessibleName="Interval"
          options={listIntervalOptions(drug)}
          selectedValue={values.interval}
          onSelect={(interval) => updateRow({ interval })}
        />
      )}
      {values.interval === 'other' && <NumericFieldGroup fields={[otherIntervalField]} />}
    </>
  );
}
