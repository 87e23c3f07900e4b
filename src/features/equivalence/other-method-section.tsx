import type { ReactElement } from 'react';
import { View } from 'react-native';

import { METHODS, NO_DATA } from '@/content/equivalence';
import type { MethodComparison } from '@/domain/equivalence/calculate-equivalence';
import type { Equivalent } from '@/domain/equivalence/convert-dose';
import { DDD_AS_CHLORPROMAZINE_LABEL } from '@/domain/equivalence/equivalence-export';
import { AppText, Caption } from '@/ui/app-text';
import { ListCard } from '@/ui/layout/list-card';
import { Section } from '@/ui/layout/section';
import { ArithmeticLines } from '@/ui/results/arithmetic-lines';
import { Figure } from '@/ui/results/figure';

function TotalRow({ title, total, unit }: { title: string; total: Equivalent; unit: string }): ReactElement {
  return (
    <View className="py-2.5">
      <AppText variant="captionStrong">{title}</AppText>
      <Figure text={total.text} caption={unit} />
      <ArithmeticLines lines={total.arithmeticLines} />
    </View>
  );
}

export function OtherMethodSection({ comparison }: { comparison: MethodComparison }): ReactElement {
  const { otherMethod, dddAsChlorpromazine } = comparison;
  const { total, heading, exclusionNote, rows } = otherMethod;
  const method = METHODS[otherMethod.methodId];
  return (
    <Section title={`Other method: ${method.name}`}>
      <ListCard>
        {total ? (
          <TotalRow title={heading} total={total} unit={method.unit} />
        ) : (
          <AppText variant="bodyStrong" color="textSecondary" className="py-2.5">
            {NO_DATA} by this method
          </AppText>
        )}
        {exclusionNote !== null && <Caption className="py-2.5">{exclusionNote}</Caption>}
        {dddAsChlorpromazine && (
          <TotalRow
            title={DDD_AS_CHLORPROMAZINE_LABEL}
            total={dddAsChlorpromazine}
            unit={METHODS.consensus.unit}
          />
        )}
        {rows.map(
          ({ drug, equivalent, referenceNote }, rowIndex) =>
            equivalent && (
              <View key={rowIndex} className="py-2.5">
                <AppText variant="captionStrong">{drug.displayName}</AppText>
                {/* The daily dose line is the same for both methods, and the drug's own card shows it. */}
                <ArithmeticLines lines={equivalent.arithmeticLines.slice(-1)} />
                <Caption>{referenceNote}</Caption>
              </View>
            ),
        )}
      </ListCard>
    </Section>
  );
}
