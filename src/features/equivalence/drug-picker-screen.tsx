import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { type DrugRecord, ROUTE_NAMES } from '@/content/drugs';
import { type MethodId, NO_DATA } from '@/content/equivalence';
import { hasReference } from '@/domain/equivalence/convert-dose';
import { setRowDrug } from '@/store/forms/equivalence-form-slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { AppText, Caption } from '@/ui/app-text';
import { Sheet } from '@/ui/layout/sheet';
import { useIsCompactLayout } from '@/ui/layout/use-layout';
import { Chip } from '@/ui/results/chip';

import { NotFoundScreen } from '../navigation/not-found-screen';

import { DrugSearchList } from './drug-search-list';

interface DrugOptionProps {
  drug: DrugRecord;
  methodId: MethodId;
  queryText: string;
  onSelect: (drug: DrugRecord) => void;
}

function HighlightedName({ name, queryText }: { name: string; queryText: string }): ReactElement {
  const query = queryText.trim().toLowerCase();
  const startIndex = name.toLowerCase().indexOf(query);
  if (query === '' || startIndex === -1) return <AppText variant="row">{name}</AppText>;

  const endIndex = startIndex + query.length;
  return (
    <AppText variant="row">
      {name.slice(0, startIndex)}
      <AppText variant="rowHeavy" color="brand">
        {name.slice(startIndex, endIndex)}
      </AppText>
      {name.slice(endIndex)}
    </AppText>
  );
}

function DrugOption({ drug, methodId, queryText, onSelect }: DrugOptionProps): ReactElement {
  const isCompact = useIsCompactLayout();
  const availability = hasReference(drug, methodId) ? '' : `${NO_DATA} in this method`;
  const subtitle = [drug.aliases.join(', '), availability].filter(Boolean).join(' · ');
  return (
    <Pressable
      role="button"
      className={`min-h-14 justify-between gap-1 border-b border-border py-2.5 active:opacity-60 ${isCompact ? 'items-start' : 'flex-row items-center'}`}
      onPress={() => onSelect(drug)}
    >
      <View className="max-w-full shrink">
        <HighlightedName name={drug.displayName} queryText={queryText} />
        {subtitle !== '' && <Caption>{subtitle}</Caption>}
      </View>
      <Chip title={ROUTE_NAMES[drug.route]} />
    </Pressable>
  );
}

function closePicker(): void {
  router.dismissTo('/equivalence');
}

export function DrugPickerScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const methodId = useAppSelector((state) => state.equivalenceForm.methodId);
  const rowId = Number(useLocalSearchParams().rowId);

  function selectDrug({ genericName }: DrugRecord): void {
    dispatch(setRowDrug({ rowId, genericName }));
    closePicker();
  }

  if (!Number.isSafeInteger(rowId)) return <NotFoundScreen />;
  return (
    <Sheet title="Choose a drug" onClose={closePicker}>
      <DrugSearchList
        autoFocus
        renderDrug={(drug, queryText) => (
          <DrugOption drug={drug} methodId={methodId} queryText={queryText} onSelect={selectDrug} />
        )}
      />
    </Sheet>
  );
}
