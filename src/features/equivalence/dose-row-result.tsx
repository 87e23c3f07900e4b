import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DrugRecord } from '@/content/drugs';
import { type MethodId, METHODS, NO_DATA, UNUSUALLY_HIGH_WARNING } from '@/content/equivalence';
import type { EquivalenceRow } from '@/domain/equivalence/calculate-equivalence';
import { hasReference } from '@/domain/equivalence/convert-dose';
import { setMethod } from '@/store/forms/equivalence-form-slice';
import { useAppDispatch } from '@/store/hooks';
import { AppText, Caption } from '@/ui/app-text';
import { Button } from '@/ui/controls/button';
import { Banner } from '@/ui/feedback/banner';
import { useAnnouncement } from '@/ui/feedback/use-announcement';
import { ArithmeticLines } from '@/ui/results/arithmetic-lines';

import { SourceNote } from './source-note';

function NoDataMessage({ drug, methodId }: { drug: DrugRecord; methodId: MethodId }): ReactElement {
  const dispatch = useAppDispatch();
  useAnnouncement(`${drug.displayName}: ${NO_DATA}`);
  const { name, otherMethodId } = METHODS[methodId];
  const otherName = METHODS[otherMethodId].name;

  return (
    <>
      <AppText variant="headerTitle" color="textSecondary">
        {NO_DATA}
      </AppText>
      {hasReference(drug, otherMethodId) ? (
        <>
          <Caption className="mb-1">
            {name} has no reference dose for this drug. {otherName} has one.
          </Caption>
          <Button
            title={`Switch to ${otherName}`}
            variant="tinted"
            onPress={() => dispatch(setMethod(otherMethodId))}
          />
        </>
      ) : (
        <Caption>
          Neither method has a reference dose for this drug here, and the app never estimates one.
        </Caption>
      )}
    </>
  );
}

export function DoseRowResult({ row, methodId }: { row: EquivalenceRow; methodId: MethodId }): ReactElement {
  const { drug, equivalent, referenceNote, isUnusuallyHigh } = row;
  return (
    <View className="gap-2">
      <View className="gap-0.5">
        {equivalent && (
          <View accessible className="flex-row flex-wrap items-center justify-between gap-x-2">
            <View className="max-w-full">
              <ArithmeticLines lines={equivalent.arithmeticLines} color="text" />
            </View>
            <View className="grow items-end">
              <AppText variant="figure">{equivalent.text}</AppText>
              <AppText variant="small" color="textSecondary" className="-mt-1">
                {METHODS[methodId].shortUnit}
              </AppText>
            </View>
          </View>
        )}
        {referenceNote === null ? (
          <NoDataMessage drug={drug} methodId={methodId} />
        ) : (
          <Caption>{referenceNote}</Caption>
        )}
      </View>
      {isUnusuallyHigh && <Banner tone="warning" title={UNUSUALLY_HIGH_WARNING} />}
      <SourceNote drug={drug} />
    </View>
  );
}
