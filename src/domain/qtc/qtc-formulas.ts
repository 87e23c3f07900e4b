import { convertRate, formatHeartRateTerm, formatRrTerm, getRrSeconds, type Rate } from './rate';

export interface EcgReading {
  qtMs: number;
  rate: Rate;
}

export type QtcFormulaId = 'bazett' | 'fridericia' | 'framingham' | 'hodges';

export interface QtcFormula {
  id: QtcFormulaId;
  name: string;
  notation: string;
  /** Returns the unrounded QTc. */
  calculateQtcMs: (reading: EcgReading) => number;
  /** Returns the notation with the values of reading substituted. */
  formatExpression: (reading: EcgReading) => string;
}

function formatRadicand(rate: Rate): string {
  const term = formatRrTerm(rate);
  return term.includes('/') ? `(${term})` : term;
}

const BAZETT: QtcFormula = {
  id: 'bazett',
  name: 'Bazett',
  notation: 'QT / √RR',
  calculateQtcMs: ({ qtMs, rate }) => qtMs / Math.sqrt(getRrSeconds(rate)),
  formatExpression: ({ qtMs, rate }) => `${qtMs} / √${formatRadicand(rate)}`,
};

// The bundled fonts have no "∛" glyph.
const FRIDERICIA: QtcFormula = {
  id: 'fridericia',
  name: 'Fridericia',
  notation: 'QT / ³√RR',
  calculateQtcMs: ({ qtMs, rate }) => qtMs / Math.cbrt(getRrSeconds(rate)),
  formatExpression: ({ qtMs, rate }) => `${qtMs} / ³√${formatRadicand(rate)}`,
};

const FRAMINGHAM: QtcFormula = {
  id: 'framingham',
  name: 'Framingham',
  notation: 'QT + 154 × (1 − RR)',
  calculateQtcMs: ({ qtMs, rate }) => qtMs + 154 * (1 - getRrSeconds(rate)),
  formatExpression: ({ qtMs, rate }) => `${qtMs} + 154 × (1 − ${formatRrTerm(rate)})`,
};

export const HODGES: QtcFormula = {
  id: 'hodges',
  name: 'Hodges',
  notation: 'QT + 1.75 × (HR − 60)',
  calculateQtcMs: ({ qtMs, rate }) => qtMs + 1.75 * (convertRate(rate, 'bpm') - 60),
  formatExpression: ({ qtMs, rate }) => `${qtMs} + 1.75 × (${formatHeartRateTerm(rate)} − 60)`,
};

export const QTC_FORMULAS: QtcFormula[] = [BAZETT, FRIDERICIA, FRAMINGHAM, HODGES];
