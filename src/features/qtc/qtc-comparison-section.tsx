import type { ReactElement } from 'react';

import { type QtcComparison, RISE_FLAG, RISE_NOTE } from '@/domain/qtc/qtc-comparison';
import { summarizeQtcChange } from '@/domain/qtc/qtc-export';
import { Caption } from '@/ui/app-text';
import { useAnnouncement } from '@/ui/feedback/use-announcement';
import { ListCard } from '@/ui/layout/list-card';
import { Section } from '@/ui/layout/section';
import { Chip } from '@/ui/results/chip';

import { NoticeList } from '../results/notice-list';

import { FormulaRow } from './formula-row';

export function QtcComparisonSection({ comparison }: { comparison: QtcComparison }): ReactElement {
  useAnnouncement(comparison.changes.map(summarizeQtcChange).join('. '));
  return (
    <Section title="Change since the earlier ECG">
      <NoticeList notices={comparison.notices} />
      <ListCard>
        {comparison.changes.map(({ earlierRow, changeText, arithmetic, isFlagged }) => (
          <FormulaRow
            key={earlierRow.formula.id}
            name={earlierRow.formula.name}
            valueText={changeText}
            arithmeticLines={[`Earlier: ${earlierRow.arithmetic}`, arithmetic]}
            chip={isFlagged ? <Chip title={RISE_FLAG} tone="severity2" /> : null}
          />
        ))}
        <Caption className="py-2.5">{RISE_NOTE}</Caption>
      </ListCard>
    </Section>
  );
}
