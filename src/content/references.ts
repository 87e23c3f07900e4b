import { CITATIONS, type Citation } from './citations';
import { LIMITATIONS } from './limitations';
import { SCALE_ATTRIBUTION, SCALES, type ScaleId } from './scales';

export interface References {
  citations: Citation[];
  limitations: string[];
  attribution?: string;
}

export function mergeReferences(...parts: References[]): References {
  return {
    citations: [...new Set(parts.flatMap((part) => part.citations))],
    limitations: [...new Set(parts.flatMap((part) => part.limitations))],
    attribution: parts.find((part) => part.attribution)?.attribution,
  };
}

export const SCALE_REFERENCES: Record<ScaleId, References> = {
  PHQ9: {
    citations: [CITATIONS.kroenke2001, CITATIONS.na2018],
    limitations: [...LIMITATIONS.bothScales, ...LIMITATIONS.phq9],
    attribution: SCALE_ATTRIBUTION,
  },
  GAD7: {
    citations: [CITATIONS.spitzer2006],
    limitations: [...LIMITATIONS.bothScales, ...LIMITATIONS.gad7],
    attribution: SCALE_ATTRIBUTION,
  },
};

export const SCORE_CHANGE_REFERENCES: Record<ScaleId, References> = {
  PHQ9: mergeReferences(SCALE_REFERENCES.PHQ9, {
    citations: [SCALES.PHQ9.minimalImportantChange.citation],
    limitations: LIMITATIONS.scoreChange,
  }),
  GAD7: mergeReferences(SCALE_REFERENCES.GAD7, {
    citations: [SCALES.GAD7.minimalImportantChange.citation],
    limitations: LIMITATIONS.scoreChange,
  }),
};

export const QTC_REFERENCES: References = {
  citations: [
    CITATIONS.bazett1920,
    CITATIONS.fridericia1920,
    CITATIONS.sagie1992,
    CITATIONS.hodges1983,
    CITATIONS.rautaharju2009,
    CITATIONS.drew2010,
    CITATIONS.vandenberk2016,
    CITATIONS.funk2018,
    CITATIONS.mazzanti2014,
  ],
  limitations: LIMITATIONS.qtc,
};

export const WIDE_QRS_REFERENCES = mergeReferences(QTC_REFERENCES, {
  citations: [CITATIONS.bogossian2020, CITATIONS.rautaharju2004, CITATIONS.yankelson2018],
  limitations: LIMITATIONS.wideQrs,
});

export const EQUIVALENCE_REFERENCES: References = {
  citations: [CITATIONS.gardner2010, CITATIONS.mcadam2023, CITATIONS.whoDdd2026, CITATIONS.leucht2016],
  limitations: [...LIMITATIONS.bothMethods, ...LIMITATIONS.consensus, ...LIMITATIONS.ddd],
};

export const BMI_REFERENCES: References = {
  citations: [CITATIONS.who2000, CITATIONS.who2004, CITATIONS.bak2014],
  limitations: LIMITATIONS.bmi,
};
