import * as fc from 'fast-check';

import { formatBmiExport } from '@/domain/bmi/bmi-export';
import { parseBmiInput } from '@/domain/bmi/bmi-form';
import { calculateBmiResult } from '@/domain/bmi/calculate-bmi';
import { formatEquivalenceExport } from '@/domain/equivalence/equivalence-export';
import { calculateQtc } from '@/domain/qtc/calculate-qtc';
import { formatQtcExport } from '@/domain/qtc/qtc-export';
import { parseQtcInput } from '@/domain/qtc/qtc-form';
import { formatScaleExport, formatSeriesChangeExport } from '@/domain/scales/scale-export';
import { calculateSeriesChange } from '@/domain/scales/score-change';
import { scoreScale } from '@/domain/scales/score-scale';
import { buildTrend } from '@/domain/scales/trend-series';

import { evaluateRegimen } from '../calculators';
import { createScaleEntryFixture } from '../fixtures/scale-entries';

import {
  bmiFormArbitrary,
  methodArbitrary,
  phq9ScoresArbitrary,
  PROPERTY_OPTIONS,
  qtcFormArbitrary,
  regimenArbitrary,
} from './arbitraries';
import { isEquationTrue, listEquations } from './pocket-calculator';

const EXPORT_ARBITRARIES = {
  QTc: qtcFormArbitrary.map((form) => formatQtcExport(calculateQtc(parseQtcInput(form).input), 0)),
  BMI: bmiFormArbitrary.map((form) => formatBmiExport(calculateBmiResult(parseBmiInput(form).input), 0)),
  equivalence: fc
    .tuple(methodArbitrary, regimenArbitrary)
    .map(([methodId, doses]) => evaluateRegimen(methodId, ...doses))
    .filter((result) => result.total !== null)
    .map((result) => formatEquivalenceExport(result, 0)),
  scale: phq9ScoresArbitrary.map((scores) => formatScaleExport(scoreScale('PHQ9', scores), 0)),
  'score change': fc
    .array(fc.integer({ min: 0, max: 24 }), { minLength: 2 })
    .map((totals) => buildTrend(totals.map((total) => createScaleEntryFixture({ total, label: 'A12' }))))
    .map(({ seriesList }) => formatSeriesChangeExport(calculateSeriesChange(seriesList[0]), 0)),
};

it.each(Object.entries(EXPORT_ARBITRARIES))(
  'every %s line with "=" evaluates to its printed result',
  (_name, exportArbitrary) => {
    fc.assert(
      fc.property(exportArbitrary, (exportText) => {
        const equations = listEquations(exportText);
        // An export whose operands are all rounded has only "≈" lines, and does not count as a run.
        fc.pre(equations.length > 0);
        expect(equations.filter((equation) => !isEquationTrue(equation))).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  },
);

it('detects a line whose operand was rounded', () => {
  expect(isEquationTrue('440 / √0.667 = 538.9')).toBe(false);
});
