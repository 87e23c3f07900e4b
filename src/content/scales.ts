import type { Band } from './band';
import { CITATIONS, type Citation } from './citations';

export const SCALE_IDS = ['PHQ9', 'GAD7'] as const;
export type ScaleId = (typeof SCALE_IDS)[number];

export interface Scale {
  id: ScaleId;
  name: string;
  purpose: string;
  instruction: string;
  items: string[];
  maximumTotal: number;
  bands: Band[];
  minimalImportantChange: { points: number; citation: Citation };
}

// The instruction, item, anchor and difficulty texts are the validated wording. Do not edit them.
export const SCALES: Record<ScaleId, Scale> = {
  PHQ9: {
    id: 'PHQ9',
    name: 'PHQ-9',
    purpose: 'Depression severity',
    instruction: 'Over the last 2 weeks, how often have you been bothered by any of the following problems?',
    items: [
      'Little interest or pleasure in doing things',
      'Feeling down, depressed, or hopeless',
      'Trouble falling or staying asleep, or sleeping too much',
      'Feeling tired or having little energy',
      'Poor appetite or overeating',
      'Feeling bad about yourself — or that you are a failure or have let yourself or your family down',
      'Trouble concentrating on things, such as reading the newspaper or watching television',
      'Moving or speaking so slowly that other people could have noticed? Or the opposite — being so fidgety or restless that you have been moving around a lot more than usual',
      'Thoughts that you would be better off dead or of hurting yourself in some way',
    ],
    maximumTotal: 27,
    bands: [
      { name: 'Minimal', minimum: 0, severity: 0 },
      { name: 'Mild', minimum: 5, severity: 1 },
      { name: 'Moderate', minimum: 10, severity: 2 },
      { name: 'Moderately severe', minimum: 15, severity: 3 },
      { name: 'Severe', minimum: 20, severity: 4 },
    ],
    minimalImportantChange: { points: 5, citation: CITATIONS.lowe2004 },
  },
  GAD7: {
    id: 'GAD7',
    name: 'GAD-7',
    purpose: 'Anxiety severity',
    instruction: 'Over the last 2 weeks, how often have you been bothered by the following problems?',
    items: [
      'Feeling nervous, anxious or on edge',
      'Not being able to stop or control worrying',
      'Worrying too much about different things',
      'Trouble relaxing',
      'Being so restless that it is hard to sit still',
      'Becoming easily annoyed or irritable',
      'Feeling afraid as if something awful might happen',
    ],
    maximumTotal: 21,
    bands: [
      { name: 'Minimal', minimum: 0, severity: 0 },
      { name: 'Mild', minimum: 5, severity: 1 },
      { name: 'Moderate', minimum: 10, severity: 2 },
      { name: 'Severe', minimum: 15, severity: 4 },
    ],
    minimalImportantChange: { points: 4, citation: CITATIONS.toussaint2020 },
  },
};

/** The index of an anchor is its score. */
export const ANCHORS = ['Not at all', 'Several days', 'More than half the days', 'Nearly every day'];

export const ITEM_9_INDEX = 8;
export const ITEM_9_FLAG = 'Item 9 positive';
export const ITEM_9_ALERT = `${ITEM_9_FLAG} — assess safety per your protocol.`;

export const UNLABELLED_SERIES_CAPTION = 'Scores without a label may be from different people.';

export const DIFFICULTY_QUESTION =
  'If you checked off any problems, how difficult have these problems made it for you to do your work, take care of things at home, or get along with other people?';

/** Stored entries hold an index into this array, so its order is part of the stored format. */
export const DIFFICULTY_OPTIONS = [
  'Not difficult at all',
  'Somewhat difficult',
  'Very difficult',
  'Extremely difficult',
];

export const SCALE_ATTRIBUTION =
  'Developed by Drs. Robert L. Spitzer, Janet B.W. Williams, Kurt Kroenke and colleagues, with an educational grant from Pfizer Inc. No permission required to reproduce, translate, display or distribute.';
