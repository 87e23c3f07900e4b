import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LIMITATIONS } from '@/content/limitations';
import { summarizeEstimate } from '@/domain/qtc/qtc-export';
import type { WideQrsEstimate } from '@/domain/qtc/wide-qrs';
import { Caption } from '@/ui/app-text';
import { useAnnouncement } from '@/ui/feedback/use-announcement';
import { ListCard } from '@/ui/layout/list-card';
import { Section } from '@/ui/layout/section';

import { FormulaRow } from './formula-row';

const TITLE = 'Estimates adjusted for wide QRS';

export function WideQrsSection({ estimates }: { estimates: WideQrsEstimate[] }): ReactElement {
  useAnnouncement([TITLE, ...estimates.map(summarizeEstimate)].join('. '));
  return (
    <Section title={TITLE}>
      <ListCard>
        {estimates.map(({ name, qtcText, notation, arithmetic }) => (
          <FormulaRow
            key={name}
            name={name}
            valueText={qtcText}
            notation={notation}
            arithmeticLines={[arithmetic]}
          />
        ))}
        <View className="gap-1.5 py-2.5">
          {LIMITATIONS.wideQrs.map((limitation) => (
            <Caption key={limitation}>{limitation}</Caption>
          ))}
        </View>
      </ListCard>
    </Section>
  );
}
