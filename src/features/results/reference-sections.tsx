import type { ReactElement } from 'react';

import type { Citation } from '@/content/citations';
import type { References } from '@/content/references';
import { AppText, Caption } from '@/ui/app-text';
import { DeferredMount } from '@/ui/layout/deferred-mount';
import { ListCard } from '@/ui/layout/list-card';
import { Section } from '@/ui/layout/section';
import { TextRow } from '@/ui/layout/text-row';

function CitationRow({ citation }: { citation: Citation }): ReactElement {
  return (
    <TextRow
      icon="book"
      title={citation.isIndirectlyConfirmed ? `${citation.shortName} †` : citation.shortName}
    >
      <Caption color="text">{citation.supports}</Caption>
      <Caption selectable>{citation.text}</Caption>
    </TextRow>
  );
}

export function ReferenceSections({ references }: { references: References }): ReactElement {
  const { limitations, citations, attribution } = references;
  return (
    <DeferredMount>
      <Section title="Limitations">
        <ListCard>
          {limitations.map((limitation) => (
            <AppText key={limitation} variant="detail" className="py-2.5">
              {limitation}
            </AppText>
          ))}
        </ListCard>
      </Section>
      <Section title="Sources">
        <ListCard>
          {citations.map((citation) => (
            <CitationRow key={citation.shortName} citation={citation} />
          ))}
        </ListCard>
        {citations.some((citation) => citation.isIndirectlyConfirmed) && (
          <Caption>† This record was confirmed only from other works’ citations.</Caption>
        )}
        {attribution !== undefined && <Caption>{attribution}</Caption>}
      </Section>
    </DeferredMount>
  );
}
