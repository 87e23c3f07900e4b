import { formatScaleExport } from './scale-export';
import { scoreScale } from './score-scale';

const ITEM_9_ONLY = [0, 0, 0, 0, 0, 0, 0, 0, 1];

it('flags item 9 when the total is minimal', () => {
  expect(scoreScale('PHQ9', ITEM_9_ONLY)).toMatchObject({
    total: 1,
    band: { name: 'Minimal' },
    isItem9Positive: true,
  });
});

it('does not add the difficulty answer to the total', () => {
  expect(scoreScale('PHQ9', ITEM_9_ONLY, 3).total).toBe(1);
});

it.each([[[1, 1]], [[0, 0, 0, 0, 0, 0, 4]]])('throws for the GAD-7 scores %j', (scores) => {
  expect(() => scoreScale('GAD7', scores)).toThrow(RangeError);
});

describe('export', () => {
  const exportText = formatScaleExport(scoreScale('PHQ9', ITEM_9_ONLY, 0), '2027-01-10T03:30:00.000Z');

  it('starts with the local day and no time', () => {
    expect(exportText.split('\n')[0]).toBe('PHQ-9 (PsyAbacus), 9 Jan 2027');
  });

  it.each([
    'Item 9 positive — assess safety per your protocol.',
    'Difficulty (not scored): Not difficult at all',
  ])('contains %j', (expected) => {
    expect(exportText).toContain(expected);
  });
});
