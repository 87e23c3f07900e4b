import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { DRUGS } from '@/content/drugs';
import { type MethodId, METHODS, UNUSUALLY_HIGH_WARNING } from '@/content/equivalence';
import { EQUIVALENCE_REFERENCES } from '@/content/references';
import { calculateEquivalence } from '@/domain/equivalence/calculate-equivalence';
import { formatEquivalenceExport } from '@/domain/equivalence/equivalence-export';
import {
  type EquivalenceFormValues,
  getNextRowId,
  parseDoseRow,
} from '@/domain/equivalence/equivalence-form';
import { setMethod } from '@/store/forms/equivalence-form-slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { Button } from '@/ui/controls/button';
import type { RadioOption } from '@/ui/controls/radio-group';
import { SegmentedControl } from '@/ui/controls/segmented-control';
import { Banner } from '@/ui/feedback/banner';
import { EmptyState } from '@/ui/feedback/empty-state';
import { Card } from '@/ui/layout/card';
import { DeferredMount } from '@/ui/layout/deferred-mount';
import { ListCard } from '@/ui/layout/list-card';
import { ButtonRow } from '@/ui/layout/list-row';

import { CalculatorScreen } from '../forms/calculator-screen';
import { ExportButtons } from '../results/export-buttons';
import { ReferenceSections } from '../results/reference-sections';

import { DoseRowCard } from './dose-row-card';
import { openDrugPicker } from './open-drug-picker';
import { OtherMethodSection } from './other-method-section';
import { TotalCard } from './total-card';

const METHOD_OPTIONS: RadioOption<MethodId>[] = [
  { value: 'consensus', title: METHODS.consensus.name },
  { value: 'ddd', title: METHODS.ddd.name },
];

function Regimen({ methodId, rows }: EquivalenceFormValues): ReactElement {
  const result = calculateEquivalence(rows.map(parseDoseRow), methodId);
  const nextRowId = getNextRowId(rows);
  return (
    <>
      <TotalCard result={result} />
      {/* A single row carries this warning itself. */}
      {result.isUnusuallyHigh && rows.length > 1 && <Banner tone="warning" title={UNUSUALLY_HIGH_WARNING} />}
      {rows.map((row) => (
        <DoseRowCard key={row.rowId} values={row} methodId={methodId} />
      ))}
      <Button
        title="Add another drug"
        icon="plus"
        variant="secondary"
        onPress={() => openDrugPicker(nextRowId)}
      />
      {result.total && (
        <ExportButtons formatText={(timestampMs) => formatEquivalenceExport(result, timestampMs)} />
      )}
      {result.comparison && (
        <DeferredMount>
          <OtherMethodSection comparison={result.comparison} />
        </DeferredMount>
      )}
    </>
  );
}

function EquivalenceCalculator(): ReactElement {
  const dispatch = useAppDispatch();
  const { methodId, rows } = useAppSelector((state) => state.equivalenceForm);

  return (
    <>
      <SegmentedControl
        accessibleName="Method"
        options={METHOD_OPTIONS}
        selectedValue={methodId}
        onSelect={(selectedId) => dispatch(setMethod(selectedId))}
      />
      {rows.length > 0 ? (
        <Regimen methodId={methodId} rows={rows} />
      ) : (
        <Card>
          <EmptyState
            icon="swap"
            title="Convert an antipsychotic dose"
            message="Add one drug or several, oral or depot, to see each equivalent and the total."
          >
            <Button title="Choose a drug" icon="plus" onPress={() => openDrugPicker(getNextRowId(rows))} />
          </EmptyState>
        </Card>
      )}
      <ListCard>
        <ButtonRow
          icon="table"
          title="Reference table"
          subtitle={`All ${DRUGS.length} formulations, by both methods`}
          onPress={() => router.navigate('/equivalence/reference')}
        />
      </ListCard>
      <ReferenceSections references={EQUIVALENCE_REFERENCES} />
    </>
  );
}

export function EquivalenceScreen(): ReactElement {
  return (
    <CalculatorScreen formId="equivalence" title="Equivalence" icon="swap">
      <EquivalenceCalculator />
    </CalculatorScreen>
  );
}
