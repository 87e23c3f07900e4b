import * as fc from 'fast-check';

import { evaluateBmi } from '../calculators';

import { Comparison, listIntegers, PROOF_SEED } from './comparison';
import { describeImperialBmi, describeMetricBmi, describeWeightGain, formatScaled } from './oracle';

function describeDisplayedBmi(values) {
  const { text, category } = evaluateBmi(values).bmi;
  return `${text} ${category.name}`;
}

it('matches the oracle for every whole height and every weight in steps of 0.1 kg', () => {
  const comparison = new Comparison();
  for (const height of listIntegers(50, 250)) {
    for (const weightTenths of listIntegers(20, 4000)) {
      const values = { height, weight: formatScaled(weightTenths) };
      comparison.addCase(values, describeDisplayedBmi(values), describeMetricBmi(height, weightTenths));
    }
  }
  expect(comparison).toEqual({ caseCount: 800_181, mismatches: [] });
});

it('matches the oracle for a seeded sample in imperial units', () => {
  const measurements = fc.tuple(fc.integer({ min: 197, max: 984 }), fc.integer({ min: 45, max: 8818 }));
  const comparison = new Comparison();
  for (const [heightTenths, weightTenths] of fc.sample(measurements, {
    seed: PROOF_SEED,
    numRuns: 100_000,
    unbiased: true,
  })) {
    const values = {
      units: 'imperial',
      height: Math.floor(heightTenths / 120),
      inches: formatScaled(heightTenths % 120),
      weight: formatScaled(weightTenths),
    };
    comparison.addCase(values, describeDisplayedBmi(values), describeImperialBmi(heightTenths, weightTenths));
  }
  expect(comparison).toEqual({ caseCount: 100_000, mismatches: [] });
});

it.each([
  ['metric', 20, 4000, 69_947],
  ['imperial', 45, 8818, 339_738],
])(
  'matches the oracle for every %s weight pair with a gain of 6.5 to 7.5 percent',
  (units, minimumTenths, maximumTenths, caseCount) => {
    const comparison = new Comparison();
    for (const baselineTenths of listIntegers(minimumTenths, maximumTenths)) {
      const lastWeightTenths = Math.min(maximumTenths, Math.floor((baselineTenths * 1075) / 1000));
      for (const weightTenths of listIntegers(Math.ceil((baselineTenths * 1065) / 1000), lastWeightTenths)) {
        const values = { units, baseline: formatScaled(baselineTenths), weight: formatScaled(weightTenths) };
        const { percentText, isSignificantGain, threshold } = evaluateBmi(values).weightChange;
        comparison.addCase(
          values,
          `${percentText} ${isSignificantGain} ${threshold.weight.value.toFixed(1)}`,
          describeWeightGain(baselineTenths, weightTenths),
        );
      }
    }
    expect(comparison).toEqual({ caseCount, mismatches: [] });
  },
);
