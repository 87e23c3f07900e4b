import { DRUG_TABLE } from '@/content/drug-table';

import { evaluateRegimen } from '../calculators';

import { Comparison, listIntegers } from './comparison';
import { describeConsensusEquivalent, describeDddRatio, formatScaled } from './oracle';

/** 0.01 mg, steps of 0.25 mg to 50 mg, and steps of 12.5 mg to 5000 mg. */
const DOSES_HUNDREDTHS_MG = [1, ...listIntegers(25, 5000, 25), ...listIntegers(6250, 500_000, 1250)];

it.each([
  [
    'consensus',
    (dose, intervalDays, drug) => describeConsensusEquivalent(dose, intervalDays, drug.consensus),
  ],
  ['ddd', (dose, intervalDays, drug) => describeDddRatio(dose, intervalDays, drug.dddMg)],
])('matches the oracle by %s for every drug at every listed interval', (methodId, describeExpected) => {
  const comparison = new Comparison();
  for (const drug of DRUG_TABLE) {
    for (const intervalDays of drug.intervalOptionsDays ?? [1]) {
      for (const doseHundredthsMg of DOSES_HUNDREDTHS_MG) {
        const dose = [drug.genericName, formatScaled(doseHundredthsMg, 2), intervalDays];
        comparison.addCase(
          dose,
          evaluateRegimen(methodId, dose).total?.text ?? 'No data',
          describeExpected(doseHundredthsMg, intervalDays, drug),
        );
      }
    }
  }
  expect(comparison).toEqual({ caseCount: 73_431, mismatches: [] });
});
