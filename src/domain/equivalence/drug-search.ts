import type { DrugRoute } from '@/content/drug-table';
import { type DrugRecord, DRUGS } from '@/content/drugs';

export type RouteFilter = DrugRoute | 'all';

/** Lower case, without diacritics, with one space for each run of spaces and punctuation. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[\s(),./-]+/g, ' ')
    .trim();
}

const SEARCH_INDEX = DRUGS.map((drug) => ({
  drug,
  name: normalizeSearchText(drug.genericName),
  aliases: drug.aliases.map(normalizeSearchText),
}));

/** Orders the matches: prefix of the generic name, prefix of an alias, then every word found anywhere. */
export function searchDrugs(queryText: string, routeFilter: RouteFilter): DrugRecord[] {
  const query = normalizeSearchText(queryText);
  const queryWords = query.split(' ');
  const candidates = SEARCH_INDEX.filter(({ drug }) => routeFilter === 'all' || drug.route === routeFilter);

  const matches = new Set([
    ...candidates.filter(({ name }) => name.startsWith(query)),
    ...candidates.filter(({ aliases }) => aliases.some((alias) => alias.startsWith(query))),
    ...candidates.filter(({ name, aliases }) =>
      queryWords.every((word) => [name, ...aliases].some((term) => term.includes(word))),
    ),
  ]);
  return [...matches].map(({ drug }) => drug);
}
