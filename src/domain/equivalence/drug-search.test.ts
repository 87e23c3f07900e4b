import { searchDrugs } from './drug-search';

const listNames = (query, routeFilter = 'all') =>
  searchDrugs(query, routeFilter).map((drug) => drug.genericName);

it.each([
  [' SEROQUEL ', 'quetiapine'],
  ['thiothixene', 'tiotixene'],
  ['halo  dec', 'haloperidol decanoate'],
  ['Rispéridone', 'risperidone'],
])('finds %j as %s', (query, expected) => {
  expect(listNames(query)[0]).toBe(expected);
});

it('lists prefix matches before other matches', () => {
  expect(listNames('promazine').slice(0, 2)).toEqual(['promazine', 'chlorpromazine']);
});

it('filters by route', () => {
  expect(listNames('haloperidol', 'depot')).toEqual(['haloperidol decanoate']);
});

it('lists every formulation for an empty query', () => {
  expect(listNames('')).toHaveLength(90);
});

it('treats pattern characters as text', () => {
  expect(listNames('[a-z]*')).toEqual([]);
});
