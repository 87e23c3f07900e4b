import type { ColorName } from './colors';

type SeverityLevel = 0 | 1 | 2 | 3 | 4;

/** The prefix of a Text, Fill and Stroke triple in the palette. */
export type Tone = `severity${SeverityLevel}` | 'info' | 'neutral';

export function getSeverityTone(severity: SeverityLevel | 'belowNormal' | null): Tone {
  if (severity === null) return 'neutral';
  return severity === 'belowNormal' ? 'info' : `severity${severity}`;
}

/** The colour for text in tone directly on a card. severity4Text is white and needs its fill. */
export function getToneColorOnCard(tone: Tone): ColorName {
  return tone === 'severity4' ? 'destructive' : `${tone}Text`;
}
