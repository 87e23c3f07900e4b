import type { ReactElement, ReactNode } from 'react';

import { SCALE_REFERENCES } from '@/content/references';
import { ITEM_9_ALERT } from '@/content/scales';
import type { ScaleEntry } from '@/domain/scales/scale-entry';
import { formatScaleExport } from '@/domain/scales/scale-export';
import { scoreScale } from '@/domain/scales/score-scale';
import { Banner } from '@/ui/feedback/banner';

import { ExportButtons } from '../../results/export-buttons';
import { ReferenceSections } from '../../results/reference-sections';

import { BandTable } from './band-table';
import { ItemBreakdown } from './item-breakdown';
import { ScoreCard } from './score-card';

interface ScaleResultViewProps {
  entry: ScaleEntry;
  historyAction: ReactNode;
}

export function ScaleResultView({ entry, historyAction }: ScaleResultViewProps): ReactElement {
  const result = scoreScale(entry.scale, entry.items, entry.difficulty);
  return (
    <>
      {result.isItem9Positive && <Banner tone="danger" title={ITEM_9_ALERT} />}
      <ScoreCard result={result} label={entry.label} />
      {historyAction}
      <ExportButtons formatText={() => formatScaleExport(result, entry.createdAt)} />
      <ItemBreakdown result={result} />
      <BandTable result={result} />
      <ReferenceSections references={SCALE_REFERENCES[entry.scale]} />
    </>
  );
}
