import type { ReactElement } from 'react';

import type { ScaleEntry } from '@/domain/scales/scale-entry';
import { classifyTotal } from '@/domain/scales/score-scale';
import { Chip } from '@/ui/results/chip';
import { getSeverityTone } from '@/ui/theme/tones';

export function BandChip({ entry }: { entry: ScaleEntry }): ReactElement {
  const band = classifyTotal(entry.scale, entry.total);
  return <Chip title={band.name} tone={getSeverityTone(band.severity)} />;
}
