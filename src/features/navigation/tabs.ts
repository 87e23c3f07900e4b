import type { IconName } from '@/ui/icon-paths';

/** In display order. Scales is a route group, so that it serves "/" and a launch needs no redirect. */
export const TABS = {
  scales: { routeName: '(home)', title: 'Scales', icon: 'checklist' },
  qtc: { routeName: 'qtc', title: 'QTc', icon: 'ecg' },
  equivalence: { routeName: 'equivalence', title: 'Equivalence', icon: 'swap' },
  bmi: { routeName: 'bmi', title: 'BMI', icon: 'weightScale' },
  about: { routeName: 'about', title: 'About', icon: 'info' },
} satisfies Record<string, { routeName: string; title: string; icon: IconName }>;
