export const APP_NAME = 'PsyAbacus';
export const APP_TAGLINE = 'Psychiatry calculators that show their work';

export const DISCLAIMER = {
  purpose: {
    title: 'An educational reference',
    text: 'For clinicians and trainees. Every result shows its formula, sources and limitations.',
  },
  scope: {
    title: 'Not medical advice',
    text: 'It does not diagnose, treat or recommend therapy, and does not replace clinical judgment, manual ECG measurement or institutional protocols.',
  },
  privacy: {
    title: 'Nothing leaves this phone',
    text: 'No account, no network, no trackers.',
  },
};

export const EXPORT_DISCLAIMER =
  'Educational reference. Does not diagnose, treat or recommend therapy, or replace clinical judgment.';
