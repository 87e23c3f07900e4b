import { DRUGS, getDrug } from './drugs';
import { CHLORPROMAZINE_DDD_MG } from './equivalence';

it('has 90 formulations with unique generic names', () => {
  expect(new Set(DRUGS.map((drug) => drug.genericName)).size).toBe(90);
});

it.each([
  [59, 'a consensus value', (drug) => drug.cpz100Mg !== null],
  [77, 'a DDD with an ATC code', (drug) => drug.dddMg !== null && drug.atcCode !== null],
  [9, 'neither reference', (drug) => drug.cpz100Mg === null && drug.dddMg === null],
  [17, 'a single transcription', (drug) => drug.consensus?.transcriptionCount === 1],
])('has %i formulations with %s', (expectedCount, _description, predicate) => {
  expect(DRUGS.filter(predicate)).toHaveLength(expectedCount);
});

it('derives cpz100Mg without rounding', () => {
  expect(getDrug('haloperidol decanoate').cpz100Mg).toBe(150 / 28 / 6);
});

it('uses the DDD of the chlorpromazine record for the method comparison', () => {
  expect(getDrug('chlorpromazine').dddMg).toBe(CHLORPROMAZINE_DDD_MG);
});
