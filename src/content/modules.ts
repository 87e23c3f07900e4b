import {
  BMI_REFERENCES,
  EQUIVALENCE_REFERENCES,
  mergeReferences,
  type References,
  SCORE_CHANGE_REFERENCES,
  WIDE_QRS_REFERENCES,
} from './references';

export type ModuleId = 'scales' | 'qtc' | 'equivalence' | 'bmi';

export interface ContentModule {
  id: ModuleId;
  name: string;
  references: References;
}

export const MODULES: ContentModule[] = [
  {
    id: 'scales',
    name: 'PHQ-9 and GAD-7',
    references: mergeReferences(SCORE_CHANGE_REFERENCES.PHQ9, SCORE_CHANGE_REFERENCES.GAD7),
  },
  { id: 'qtc', name: 'QTc', references: WIDE_QRS_REFERENCES },
  { id: 'equivalence', name: 'Antipsychotic equivalence', references: EQUIVALENCE_REFERENCES },
  { id: 'bmi', name: 'BMI and weight change', references: BMI_REFERENCES },
];
