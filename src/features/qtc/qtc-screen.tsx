import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { QTC_REFERENCES } from '@/content/references';
import { calculateQtc, type QtcResult } from '@/domain/qtc/calculate-qtc';
import { formatQtcExport } from '@/domain/qtc/qtc-export';
import { parseQtcInput } from '@/domain/qtc/qtc-form';
import { useAppSelector } from '@/store/hooks';
import { ListCard } from '@/ui/layout/list-card';
import { ButtonRow } from '@/ui/layout/list-row';

import { CalculatorScreen } from '../forms/calculator-screen';
import { ExportButtons } from '../results/export-buttons';
import { NoticeList } from '../results/notice-list';
import { ReferenceSections } from '../results/reference-sections';

import { QtcComparisonSection } from './qtc-comparison-section';
import { QtcFormCard } from './qtc-form-card';
import { QtcResultCard } from './qtc-result-card';
import { RateChartSection } from './rate-chart-section';
import { WideQrsSection } from './wide-qrs-section';

function QtcResultDetails({ result }: { result: QtcResult }): ReactElement {
  return (
    <>
      <NoticeList notices={result.notices} />
      {result.wideQrsEstimates && <WideQrsSection estimates={result.wideQrsEstimates} />}
      {result.comparison && <QtcComparisonSection comparison={result.comparison} />}
      <ExportButtons formatText={(timestampMs) => formatQtcExport(result, timestampMs)} />
      <RateChartSection input={result.input} />
    </>
  );
}

function QtcCalculator(): ReactElement {
  const form = useAppSelector((state) => state.qtcForm);
  const { input, errors } = parseQtcInput(form);
  const result = input && calculateQtc(input);

  return (
    <>
      <QtcFormCard form={form} errors={errors} />
      <QtcResultCard result={result} />
      {result && <QtcResultDetails result={result} />}
      <ListCard>
        <ButtonRow
          icon="ruler"
          title="Measuring the QT"
          subtitle="Diagram and small-box converter"
          onPress={() => router.navigate('/qtc/measuring')}
        />
      </ListCard>
      <ReferenceSections references={result?.references ?? QTC_REFERENCES} />
    </>
  );
}

export function QtcScreen(): ReactElement {
  return (
    <CalculatorScreen formId="qtc" title="QTc" icon="ecg">
      <QtcCalculator />
    </CalculatorScreen>
  );
}
