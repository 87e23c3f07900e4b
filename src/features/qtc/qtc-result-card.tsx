import type { ReactElement } from 'react';

import { QTC_STATUSES } from '@/content/qtc';
import type { QtcResult } from '@/domain/qtc/calculate-qtc';
import { summarizeQtcRow } from '@/domain/qtc/qtc-export';
import { Caption, Label } from '@/ui/app-text';
import { useAnnouncement } from '@/ui/feedback/use-announcement';
import { ListCard } from '@/ui/layout/list-card';
import { Chip } from '@/ui/results/chip';
import { getSeverityTone } from '@/ui/theme/tones';

import { FormulaRow } from './formula-row';

export function QtcResultCard({ result }: { result: QtcResult }): ReactElement {
  useAnnouncement(result.rows.map(summarizeQtcRow).join('. '));
  return (
    <ListCard>
      {result.wideQrsEstimates && (
        <Label color="warningText" className="py-2.5">
          Not adjusted for QRS
        </Label>
      )}
      {result.rows.map(({ formula, qtcText, arithmetic, status }) => (
        <FormulaRow
          key={formula.id}
          name={formula.name}
          valueText={qtcText}
          arithmeticLines={[arithmetic]}
          chip={
            <Chip title={QTC_STATUSES[status].name} tone={getSeverityTone(QTC_STATUSES[status].severity)} />
          }
        />
      ))}
      <Caption className="py-2">{result.thresholdNote}</Caption>
    </ListCard>
  );
}
