import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { type PaperSpeedMmPerSecond, SMALL_BOX_MS } from '@/content/qtc';
import { formatRange } from '@/domain/numbers/range';
import {
  type BoxFormValues,
  convertBoxes,
  createQtcFormUpdate,
  getBoxRange,
  INTERVAL_NAMES,
  type IntervalName,
} from '@/domain/qtc/box-converter';
import { updateBoxForm } from '@/store/forms/box-form-slice';
import { clearForm } from '@/store/forms/form-actions';
import { updateQtcForm } from '@/store/forms/qtc-form-slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { Caption } from '@/ui/app-text';
import { Button } from '@/ui/controls/button';
import type { RadioOption } from '@/ui/controls/radio-group';
import { SegmentedControl } from '@/ui/controls/segmented-control';
import { NumericFieldGroup } from '@/ui/fields/numeric-field-group';
import { Card } from '@/ui/layout/card';
import { ArithmeticLines } from '@/ui/results/arithmetic-lines';

const PAPER_SPEED_OPTIONS: RadioOption<PaperSpeedMmPerSecond>[] = [
  { value: 25, title: '25 mm/s' },
  { value: 50, title: '50 mm/s' },
];

function BoxCountField({
  form,
  intervalName,
}: {
  form: BoxFormValues;
  intervalName: IntervalName;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { value: conversion, error } = convertBoxes(form, intervalName);
  return (
    <View className="gap-1">
      <NumericFieldGroup
        fields={[
          {
            label: intervalName,
            unit: 'boxes',
            placeholder: formatRange(getBoxRange(intervalName, form.paperSpeed)),
            text: form[intervalName],
            error,
            onChangeText: (text) => dispatch(updateBoxForm({ [intervalName]: text })),
          },
        ]}
      />
      {conversion && <ArithmeticLines lines={[conversion.arithmetic]} color="text" />}
    </View>
  );
}

export function BoxConverterCard(): ReactElement {
  const dispatch = useAppDispatch();
  const form = useAppSelector((state) => state.boxForm);
  const qtcFormUpdate = createQtcFormUpdate(form);

  function fillQtcForm(): void {
    if (!qtcFormUpdate) return;
    dispatch(updateQtcForm(qtcFormUpdate));
    dispatch(clearForm('boxes'));
    Keyboard.dismiss();
    router.dismissTo('/qtc');
  }

  return (
    <Card className="gap-gap">
      <SegmentedControl
        accessibleName="Paper speed"
        options={PAPER_SPEED_OPTIONS}
        selectedValue={form.paperSpeed}
        onSelect={(paperSpeed) => dispatch(updateBoxForm({ paperSpeed }))}
      />
      <Caption>
        One small box is {SMALL_BOX_MS[form.paperSpeed]} ms at {form.paperSpeed} mm/s. Enter the intervals
        that you counted.
      </Caption>
      {INTERVAL_NAMES.map((intervalName) => (
        <BoxCountField key={intervalName} form={form} intervalName={intervalName} />
      ))}
      <Button title="Fill in the QTc form" isDisabled={!qtcFormUpdate} onPress={fillQtcForm} />
    </Card>
  );
}
