import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { type Sex, WIDE_QRS_FROM_MS } from '@/content/qtc';
import { formatRange } from '@/domain/numbers/range';
import { formatRateField, QRS_RANGE_MS, QT_RANGE_MS, RATE_RANGES } from '@/domain/qtc/qtc-fields';
import { EMPTY_OPTIONAL_QTC_VALUES, type QtcFormErrors, type QtcFormValues } from '@/domain/qtc/qtc-form';
import type { RateUnit } from '@/domain/qtc/rate';
import { updateQtcForm } from '@/store/forms/qtc-form-slice';
import { useAppDispatch } from '@/store/hooks';
import { Caption } from '@/ui/app-text';
import type { RadioOption } from '@/ui/controls/radio-group';
import { SegmentedControl } from '@/ui/controls/segmented-control';
import { TextButton } from '@/ui/controls/text-button';
import { type NumericFieldConfig, NumericFieldGroup } from '@/ui/fields/numeric-field-group';
import { Card } from '@/ui/layout/card';
import { Columns } from '@/ui/layout/columns';
import { Divider } from '@/ui/layout/list-card';

const SEX_OPTIONS: RadioOption<Sex>[] = [
  { value: 'male', title: 'Male' },
  { value: 'female', title: 'Female' },
];

const RATE_UNIT_OPTIONS: RadioOption<RateUnit>[] = [
  { value: 'bpm', title: 'HR' },
  { value: 'ms', title: 'RR' },
];

const INTERVAL_FIELDS = {
  qt: { label: 'Measured QT', placeholder: formatRange(QT_RANGE_MS) },
  qrs: { label: 'QRS duration', placeholder: formatRange(QRS_RANGE_MS) },
  earlierQt: { label: 'Earlier QT', placeholder: formatRange(QT_RANGE_MS) },
};

const RATE_LABELS = {
  rate: { bpm: 'Heart rate', ms: 'RR interval' },
  earlierRate: { bpm: 'Earlier rate', ms: 'Earlier RR' },
};

interface QtcFormCardProps {
  form: QtcFormValues;
  errors: QtcFormErrors;
}

export function QtcFormCard({ form, errors }: QtcFormCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const rateUnit = form.displayRateUnit;
  const areNumbersEntered = form.qtText !== '' && form.rate.text !== '';

  function configureIntervalField(fieldName: keyof typeof INTERVAL_FIELDS): NumericFieldConfig {
    const textKey = `${fieldName}Text` as const;
    return {
      ...INTERVAL_FIELDS[fieldName],
      unit: 'ms',
      text: form[textKey],
      error: errors[fieldName],
      onChangeText: (text) => dispatch(updateQtcForm({ [textKey]: text })),
    };
  }

  function configureRateField(fieldName: keyof typeof RATE_LABELS): NumericFieldConfig {
    return {
      label: RATE_LABELS[fieldName][rateUnit],
      unit: rateUnit,
      placeholder: formatRange(RATE_RANGES[rateUnit]),
      text: formatRateField(form[fieldName], rateUnit),
      error: errors[fieldName],
      onChangeText: (text) => dispatch(updateQtcForm({ [fieldName]: { text, unit: rateUnit } })),
    };
  }

  function selectSex(sex: Sex): void {
    dispatch(updateQtcForm({ sex }));
    // The keyboard would cover the results that this tap completes.
    if (areNumbersEntered) Keyboard.dismiss();
  }

  return (
    <Card className="gap-2.5">
      <NumericFieldGroup fields={[configureIntervalField('qt'), configureRateField('rate')]} />
      <Columns>
        <SegmentedControl
          accessibleName="Sex"
          options={SEX_OPTIONS}
          selectedValue={form.sex}
          onSelect={selectSex}
        />
        <SegmentedControl
          accessibleName="Rate entry"
          options={RATE_UNIT_OPTIONS}
          selectedValue={rateUnit}
          onSelect={(displayRateUnit) => dispatch(updateQtcForm({ displayRateUnit }))}
        />
      </Columns>
      {form.isOptionalSectionOpen && (
        <>
          <Divider />
          <NumericFieldGroup fields={[configureIntervalField('qrs')]} />
          <Caption>Optional. From {WIDE_QRS_FROM_MS} ms, adds adjusted estimates.</Caption>
          <NumericFieldGroup
            fields={[configureIntervalField('earlierQt'), configureRateField('earlierRate')]}
          />
          <Caption>Optional. With both, each formula shows its change.</Caption>
        </>
      )}
      <View className="-mb-card -mt-2.5 items-start">
        {form.isOptionalSectionOpen ? (
          <TextButton
            icon="close"
            title="Remove QRS and earlier ECG"
            onPress={() => dispatch(updateQtcForm(EMPTY_OPTIONAL_QTC_VALUES))}
          />
        ) : (
          <TextButton
            icon="plus"
            title="QRS width or earlier ECG"
            onPress={() => dispatch(updateQtcForm({ isOptionalSectionOpen: true }))}
          />
        )}
      </View>
    </Card>
  );
}
