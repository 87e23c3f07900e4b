import type { ReactElement } from 'react';

import { type BmiFormErrors, type BmiFormValues, WEIGHT_UNITS } from '@/domain/bmi/bmi-form';
import { convertHeightField, HEIGHT_RANGE_CM } from '@/domain/bmi/height-field';
import { formatWeightField, formatWeightRange } from '@/domain/bmi/weight';
import { formatRange } from '@/domain/numbers/range';
import { updateBmiForm } from '@/store/forms/bmi-form-slice';
import { useAppDispatch } from '@/store/hooks';
import { SegmentedControl } from '@/ui/controls/segmented-control';
import { type NumericFieldConfig, NumericFieldGroup } from '@/ui/fields/numeric-field-group';
import { Card } from '@/ui/layout/card';

import { UNIT_OPTIONS } from './unit-options';

interface BmiFormCardProps {
  form: BmiFormValues;
  errors: BmiFormErrors;
}

export function BmiFormCard({ form, errors }: BmiFormCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const isMetric = form.displayUnits === 'metric';
  const weightUnit = WEIGHT_UNITS[form.displayUnits];
  const displayedHeight = convertHeightField(form.height, form.displayUnits);

  function configureWeightField(
    fieldName: 'weight' | 'baseline',
    label: string,
    placeholder: string,
  ): NumericFieldConfig {
    return {
      label,
      unit: weightUnit,
      placeholder,
      text: formatWeightField(form[fieldName], weightUnit),
      error: errors[fieldName],
      onChangeText: (text) => dispatch(updateBmiForm({ [fieldName]: { text, unit: weightUnit } })),
    };
  }

  const heightField: NumericFieldConfig = {
    label: 'Height',
    unit: isMetric ? 'cm' : 'ft',
    placeholder: isMetric ? formatRange(HEIGHT_RANGE_CM) : '1–8',
    text: displayedHeight.text,
    error: errors.height,
    onChangeText: (text) => dispatch(updateBmiForm({ height: { ...displayedHeight, text } })),
  };
  const inchesField: NumericFieldConfig = {
    label: 'Height',
    unit: 'in',
    placeholder: '0–11.9',
    text: displayedHeight.inchesText,
    error: errors.inches,
    onChangeText: (inchesText) => dispatch(updateBmiForm({ height: { ...displayedHeight, inchesText } })),
  };
  const weightFields = [
    configureWeightField('weight', 'Weight', formatWeightRange(weightUnit)),
    configureWeightField('baseline', 'Baseline', 'Optional'),
  ];

  return (
    <Card className="gap-2.5">
      <SegmentedControl
        accessibleName="Units"
        options={UNIT_OPTIONS}
        selectedValue={form.displayUnits}
        onSelect={(displayUnits) => dispatch(updateBmiForm({ displayUnits }))}
      />
      <NumericFieldGroup fields={isMetric ? [heightField] : [heightField, inchesField]} />
      <NumericFieldGroup fields={weightFields} />
    </Card>
  );
}
