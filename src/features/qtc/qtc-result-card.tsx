import type { ReactElement } from 'react';

import { QTC_STATUSES, type QtcStatus } from '@/content/qtc';
import type { QtcResult } from '@/domain/qtc/calculate-qtc';
import { summarizeQtcRow } from '@/domain/qtc/qtc-export';
import { QTC_FORMULAS } from '@/domain/qtc/qtc-formulas';
import { Caption, Label } from '@/ui/app-text';
import { useAnnouncement } from '@/ui/feedback/use-announcement';
import { ListCard } from '@/ui/layout/list-card';
import { Chip } from '@/ui/results/chip';
import { getSeverityTone } from '@/ui/theme/tones';

import { FormulaRow } from './formula-row';

function StatusChip({ status }: { status: QtcStatus }): ReactElement {
  const { name, severity } = QTC_STATUSES[status];
  return <Chip title={name} tone={getSeverityTone(severity)} />;
}

/** While result is null the rows show each formula's notation, so a keystroke updates views and creates few. */
export function QtcResultCard({ result }: { result: QtcResult | null }): ReactElement {
  useAnnouncement(result && result.rows.map(summarizeQtcRow).join('. '));
  return (
    <ListCard>
      {!result && (
        <Caption className="py-2.5">
          Enter the measured QT (not the printed QTc), the rate and the sex.
        </Caption>
      )}
      {result?.wideQrsEstimates && (
        <Label color="warningText" className="py-2.5">
          Not adjusted for QRS
        </Label>
      )}
      {QTC_FORMULAS.map((formula) => {
        const row = result?.rows.find((candidate) => candidate.formula === formula);
        return (
          <FormulaRow
            key={formula.id}
            name={formula.name}
            valueText={row?.qtcText}
            arithmeticLines={[row?.arithmetic ?? formula.notation]}
            chip={row && <StatusChip status={row.status} />}
          />
        );
      })}
      {result && <Caption className="py-2">{result.thresholdNote}</Caption>}
    </ListCard>
  );
}
