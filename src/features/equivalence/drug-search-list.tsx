import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { type DrugRecord, ROUTE_NAMES } from '@/content/drugs';
import { type RouteFilter, searchDrugs } from '@/domain/equivalence/drug-search';
import { Caption } from '@/ui/app-text';
import { OptionChips } from '@/ui/controls/option-chips';
import type { RadioOption } from '@/ui/controls/radio-group';
import { EmptyState } from '@/ui/feedback/empty-state';
import { useAnnouncement } from '@/ui/feedback/use-announcement';
import { SearchField } from '@/ui/fields/search-field';
import { ListPage } from '@/ui/layout/list-page';

const ROUTE_OPTIONS: RadioOption<RouteFilter>[] = [
  { value: 'all', title: 'All' },
  { value: 'oral', title: ROUTE_NAMES.oral },
  { value: 'depot', title: ROUTE_NAMES.depot },
];

interface DrugSearchListProps {
  renderDrug: (drug: DrugRecord, queryText: string) => ReactElement;
  autoFocus?: boolean;
}

export function DrugSearchList({ renderDrug, autoFocus }: DrugSearchListProps): ReactElement {
  const [queryText, setQueryText] = useState('');
  const [routeFilter, setRouteFilter] = useState<RouteFilter>('all');
  const drugs = searchDrugs(queryText, routeFilter);
  useAnnouncement(drugs.length === 1 ? '1 match' : `${drugs.length} matches`);

  return (
    <>
      <View className="w-full max-w-maxContent gap-1.5 self-center px-margin pb-1.5">
        <SearchField
          accessibleName="Search drugs"
          placeholder="Generic or brand name"
          autoFocus={autoFocus}
          text={queryText}
          onChangeText={setQueryText}
        />
        <OptionChips
          accessibleName="Route"
          options={ROUTE_OPTIONS}
          selectedValue={routeFilter}
          onSelect={setRouteFilter}
        />
      </View>
      <ListPage
        data={drugs}
        scrollResetKey={`${routeFilter} ${queryText}`}
        // Rows have no state, and index keys let a keystroke reuse their views.
        keyExtractor={(_drug, rowIndex) => String(rowIndex)}
        renderItem={({ item: drug }) => renderDrug(drug, queryText)}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title="No matching drug"
            message={
              routeFilter === 'all'
                ? 'Check the spelling, or try the generic name.'
                : 'Check the spelling, or choose All to search both routes.'
            }
          />
        }
        ListFooterComponent={
          <Caption className="pt-3 text-center">Short-acting injections are not covered.</Caption>
        }
      />
    </>
  );
}
