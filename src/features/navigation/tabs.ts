import type { IconName } from '@/ui/icon-paths';

/** Keyed by route name, in display order. */
export const TABS = {
  scales: { title: 'Scales', icon: 'checklist' },
  qtc: { title: 'QTc', icon: 'ecg' },
  equivalence: { title: 'Equivalence', icon: 'swap' },
  bmi: { title: 'BMI', icon: 'weightScale' },
  about: { title: 'About', icon: 'info' },
} satisfies Record<string, { title: string; icon: IconName }>;
