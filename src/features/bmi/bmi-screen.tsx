import type { ReactElement } from 'react';

import { BMI_FORMULA, WEIGHT_CHANGE_FORMULA } from '@/content/bmi';
import { BMI_REFERENCES } from '@/content/references';
import { formatBmiExport } from '@/domain/bmi/bmi-export';
import { parseBmiInput } from '@/domain/bmi/bmi-form';
import { calculateBmiResult } from '@/domain/bmi/calculate-bmi';
import { useAppSelector } from '@/store/hooks';
import { TabScreen } from '@/ui/layout/screen';

import { BmiFormCard } from './bmi-form-card';
import { BmiCard, PendingResultCard, WeightChangeCard } from './bmi-result-cards';
import { ClearFormButton } from '../forms/clear-form-button';
import { StaleInputPrompt } from '../forms/stale-input-prompt';
import { ExportButtons } from '../results/export-buttons';
import { NoticeList } from '../results/notice-list';
import { ReferenceSections } from '../results/reference-sections';

export function BmiScreen(): ReactElement {
  const form = useAppSelector((state) => state.bmiForm);
  const { input, errors } = parseBmiInput(form);
  const result = calculateBmiResult(input);

  return (
    <TabScreen title="BMI & weight" icon="weightScale" action={<ClearFormButton formId="bmi" />}>
      <StaleInputPrompt formId="bmi" />
      <BmiFormCard form={form} errors={errors} />
      {result?.bmi ? (
        <>
          <BmiCard bmi={result.bmi} />
          <NoticeList notices={result.bmi.notices} />
        </>
      ) : (
        <PendingResultCard
          title="Body mass index"
          formula={BMI_FORMULA}
          hint="Enter the height and the weight."
        />
      )}
      {result?.weightChange ? (
        <WeightChangeCard change={result.weightChange} />
      ) : (
        <PendingResultCard
          title="Weight change"
          formula={WEIGHT_CHANGE_FORMULA}
          hint="Enter the weight and a baseline weight."
        />
      )}
      {result && <ExportButtons formatText={(timestampMs) => formatBmiExport(result, timestampMs)} />}
      <ReferenceSections references={BMI_REFERENCES} />
    </TabScreen>
  );
}
