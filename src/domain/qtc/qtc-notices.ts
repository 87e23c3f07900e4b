import { QTC_STATUSES, RELIABLE_RATE_RANGE_BPM, SHORT_UP_TO_MS } from '@/content/qtc';

import type { Notice } from '../notice';
import { isInRange } from '../numbers/range';

import type { EcgReading } from './qtc-formulas';
import type { QtcRow } from './qtc-row';
import { convertRate } from './rate';

const QT_NOT_SHORTER_NOTICE: Notice = {
  tone: 'warning',
  title: 'QT is not shorter than RR. Check both values.',
};

const EXTREME_RATE_NOTICE: Notice = {
  tone: 'info',
  title: 'Rate correction is least reliable here',
  detail: `The rate is below ${RELIABLE_RATE_RANGE_BPM.minimum} or above ${RELIABLE_RATE_RANGE_BPM.maximum} bpm.`,
};

const SHORT_QTC_NOTICE: Notice = {
  tone: 'info',
  title: `A QTc of ${SHORT_UP_TO_MS} ms or less is short`,
  detail: 'The statuses cover prolongation only.',
};

export function isQtShorterThanRr({ qtMs, rate }: EcgReading): boolean {
  return qtMs < convertRate(rate, 'ms');
}

/** Describes the formulas, out of four, that share statusName. */
function describeStatusGroup(formulaNames: string[], statusName: string): string {
  if (formulaNames.length === 3) return `the others, ${statusName}`;
  return `${formulaNames.join(' and ')} ${formulaNames.length === 1 ? 'reads' : 'read'} ${statusName}`;
}

function createFormulaChoiceNotice(rows: QtcRow[]): Notice | null {
  const statuses = new Set(rows.map((row) => row.status).filter((status) => status !== 'implausible'));
  if (statuses.size < 2) return null;

  const clauses = [...statuses]
    .map((status) => ({
      status,
      names: rows.filter((row) => row.status === status).map((row) => row.formula.name),
    }))
    .sort((first, second) => first.names.length - second.names.length)
    .map(({ status, names }) => describeStatusGroup(names, QTC_STATUSES[status].name));
  return { tone: 'info', title: 'Formula choice changes classification', detail: `${clauses.join('; ')}.` };
}

export function listQtcNotices(reading: EcgReading, rows: QtcRow[]): Notice[] {
  const formulaChoiceNotice = createFormulaChoiceNotice(rows);
  const hasShortQtc = rows.some((row) => row.qtcMs <= SHORT_UP_TO_MS);
  const hasLongQtc = rows.some((row) => row.status === 'prolonged' || row.status === 'highRisk');

  const notices: Notice[] = [];
  if (!isQtShorterThanRr(reading)) notices.push(QT_NOT_SHORTER_NOTICE);
  if (formulaChoiceNotice) notices.push(formulaChoiceNotice);
  if (!isInRange(convertRate(reading.rate, 'bpm'), RELIABLE_RATE_RANGE_BPM)) {
    notices.push(EXTREME_RATE_NOTICE);
  }
  if (hasShortQtc && !hasLongQtc) notices.push(SHORT_QTC_NOTICE);
  return notices;
}
