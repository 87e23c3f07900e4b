import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type DrugRecord, ROUTE_NAMES } from '@/content/drugs';
import { type MethodId, NO_DATA } from '@/content/equivalence';
import { getReferenceMg } from '@/domain/equivalence/convert-dose';
import { describeReference } from '@/domain/equivalence/equivalence-format';
import { createDerivedOperand } from '@/domain/numbers/operand';
import { AppText, Caption } from '@/ui/app-text';
import { Card } from '@/ui/layout/card';
import { Columns } from '@/ui/layout/columns';
import { StackScreen } from '@/ui/layout/screen';
import { Chip } from '@/ui/results/chip';
import { Figure } from '@/ui/results/figure';

import { DrugSearchList } from './drug-search-list';
import { SourceNote } from './source-note';

const COLUMN_TITLES: Record<MethodId, string> = { consensus: 'For 100 mg CPZ', ddd: 'For 1 DDD' };

function ReferenceDose({ drug, methodId }: { drug: DrugRecord; methodId: MethodId }): ReactElement {
  const referenceMg = getReferenceMg(drug, methodId);
  const dose = referenceMg === null ? null : createDerivedOperand(referenceMg);
  return (
    <View accessible>
      <AppText variant="captionStrong" color="textSecondary">
        {COLUMN_TITLES[methodId]}
      </AppText>
      {dose ? (
        <Figure text={dose.isExact ? dose.text : `≈${dose.text}`} caption="mg/day" />
      ) : (
        <AppText variant="row" color="textSecondary" className="py-1">
          {NO_DATA}
        </AppText>
      )}
    </View>
  );
}

function ReferenceCard({ drug }: { drug: DrugRecord }): ReactElement {
  const referenceNotes = [describeReference(drug, 'consensus'), describeReference(drug, 'ddd')].filter(
    Boolean,
  );
  return (
    <Card className="mb-2.5 gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText role="heading" variant="rowStrong">
          {drug.displayName}
        </AppText>
        <Chip title={ROUTE_NAMES[drug.route]} />
      </View>
      {drug.aliases.length > 0 && <Caption className="-mt-2">{drug.aliases.join(', ')}</Caption>}
      <Columns>
        <ReferenceDose drug={drug} methodId="consensus" />
        <ReferenceDose drug={drug} methodId="ddd" />
      </Columns>
      {referenceNotes.length > 0 && <Caption>{referenceNotes.join('\n')}</Caption>}
      <SourceNote drug={drug} />
    </Card>
  );
}

export function ReferenceTableScreen(): ReactElement {
  return (
    <StackScreen title="Reference table">
      <View className="flex-1 pt-gap">
        <DrugSearchList renderDrug={(drug) => <ReferenceCard drug={drug} />} />
      </View>
    </StackScreen>
  );
}
