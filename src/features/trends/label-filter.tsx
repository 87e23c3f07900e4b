import { type ReactElement, useState } from 'react';

import { getSeriesKey, type TrendSeries } from '@/domain/scales/trend-series';
import { Caption } from '@/ui/app-text';
import { OptionChips } from '@/ui/controls/option-chips';
import type { RadioOption } from '@/ui/controls/radio-group';
import { SearchField } from '@/ui/fields/search-field';

import { getSeriesTitle } from './series-styles';

const MAX_LABEL_CHIP_COUNT = 4;

interface LabelFilterProps {
  seriesList: TrendSeries[];
  selectedSeries: TrendSeries | null;
  /** seriesKey is null for "All". */
  onSelect: (seriesKey: string | null) => void;
}

/** Chips for the most recent labels, and a search field when there are more. */
export function LabelFilter({ seriesList, selectedSeries, onSelect }: LabelFilterProps): ReactElement {
  const [queryText, setQueryText] = useState('');
  const labelledSeries = seriesList.filter((series) => series.label !== null);
  const isSearchable = labelledSeries.length > MAX_LABEL_CHIP_COUNT;
  const query = isSearchable ? getSeriesKey(queryText) : '';
  const matches = labelledSeries.filter((series) => series.key.includes(query));

  // The exact match is listed separately, because "A1" can be preceded by more recent "A10" to "A19".
  const chipSeries = new Set([
    ...matches.filter((series) => series.key === query),
    ...matches.slice(0, MAX_LABEL_CHIP_COUNT),
    ...seriesList.filter((series) => series === selectedSeries || series.label === null),
  ]);
  const options: RadioOption<string | null>[] = [
    { value: null, title: 'All' },
    ...[...chipSeries].map((series) => ({ value: series.key, title: getSeriesTitle(series) })),
  ];

  return (
    <>
      {isSearchable && (
        <SearchField
          accessibleName="Find a label"
          placeholder={`Find one of ${labelledSeries.length} labels`}
          text={queryText}
          onChangeText={setQueryText}
        />
      )}
      {isSearchable && matches.length === 0 && <Caption>No label matches. Check the spelling.</Caption>}
      <OptionChips
        accessibleName="Label filter"
        options={options}
        selectedValue={selectedSeries?.key ?? null}
        onSelect={onSelect}
      />
    </>
  );
}
