import type { ReactElement } from 'react';

import { BMI_REFERENCES } from '@/content/references';
import { formatBmiExport } from '@/domain/bmi/bmi-export';
import { parseBmiInput } from '@/domain/bmi/bmi-form';
import { calculateBmiResult } from '@/domain/bmi/calculate-bmi';
import { useAppSelector } from '@/store/hooks';

import { CalculatorScreen } from '../forms/calculator-screen';
import { ExportButtons } from '../results/export-buttons';
import { NoticeList } from '../results/notice-list';
import { ReferenceSections } from '../results/reference-sections';

import { BmiFormCard } from './bmi-form-card';
import { BmiCard, WeightChangeCard } from './bmi-result-cards';

function BmiCalculator(): ReactElement {
  const form = useAppSelector((state) => state.bmiForm);
  const { input, errors } = parseBmiInput(form);
  const result = calculateBmiResult(input);

  return (
    <>
      <BmiFormCard form={form} errors={errors} />
      <BmiCard bmi={result && result.bmi} />
      {result?.bmi && <NoticeList notices={result.bmi.notices} />}
      <WeightChangeCard change={result && result.weightChange} />
      {result && <ExportButtons formatText={(timestampMs) => formatBmiExport(result, timestampMs)} />}
      <ReferenceSections references={BMI_REFERENCES} />
    </>
  );
}

export function BmiScreen(): ReactElement {
  return (
    <CalculatorScreen formId="bmi" title="BMI & weight" icon="weightScale">
      <BmiCalculator />
    </CalculatorScreen>
  );
}
