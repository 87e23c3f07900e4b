import { evaluateQtc } from '../calculators';

import { Comparison, listIntegers } from './comparison';
import { calculateQtcTenths, describeQtc } from './oracle';

const HEART_RATES = listIntegers(20, 250).map((heartRate) => ({
  heartRate,
  rr: null,
  rrFraction: [60, heartRate],
}));
const RR_INTERVALS = listIntegers(240, 3000, 5).map((rr) => ({ rr, rrFraction: [rr, 1000] }));

it.each([
  ['whole heart rate', HEART_RATES, 925_848],
  ['RR in steps of 5 ms', RR_INTERVALS, 2_216_424],
])('matches the oracle for every whole QT, %s, formula and sex', (_description, rates, caseCount) => {
  const comparison = new Comparison();
  for (const qt of listIntegers(200, 700)) {
    for (const { heartRate, rr, rrFraction } of rates) {
      const expectedTenths = calculateQtcTenths(qt, rrFraction);
      for (const sex of ['male', 'female']) {
        const values = { qt, heartRate, rr, sex };
        evaluateQtc(values).rows.forEach((row, index) =>
          comparison.addCase(values, `${row.qtcText} ${row.status}`, describeQtc(expectedTenths[index], sex)),
        );
      }
    }
  }
  expect(comparison).toEqual({ caseCount, mismatches: [] });
});
