import { EMPTY_BMI_FORM, parseBmiInput } from '@/domain/bmi/bmi-form';
import { calculateBmiResult } from '@/domain/bmi/calculate-bmi';
import { calculateEquivalence } from '@/domain/equivalence/calculate-equivalence';
import { createDoseRow, parseDoseRow } from '@/domain/equivalence/equivalence-form';
import { calculateQtc } from '@/domain/qtc/calculate-qtc';
import { EMPTY_QTC_FORM, parseQtcInput } from '@/domain/qtc/qtc-form';

// Each evaluate function takes typed text to a result by the same calls as its screen.

export function createQtcForm({
  qt = '',
  heartRate = '',
  rr = null,
  sex = 'male',
  qrs = '',
  earlierQt = '',
  earlierHeartRate = '',
}) {
  const rate = rr === null ? { text: String(heartRate), unit: 'bpm' } : { text: String(rr), unit: 'ms' };
  return {
    ...EMPTY_QTC_FORM,
    displayRateUnit: rate.unit,
    qtText: String(qt),
    rate,
    sex,
    qrsText: String(qrs),
    earlierQtText: String(earlierQt),
    earlierRate: { text: String(earlierHeartRate), unit: 'bpm' },
  };
}

export function evaluateQtc(values) {
  const { input } = parseQtcInput(createQtcForm(values));
  return input && calculateQtc(input);
}

export function createBmiForm({ units = 'metric', height = '', inches = '', weight = '', baseline = '' }) {
  const unit = units === 'metric' ? 'kg' : 'lb';
  return {
    ...EMPTY_BMI_FORM,
    displayUnits: units,
    height: { units, text: String(height), inchesText: String(inches) },
    weight: { text: String(weight), unit },
    baseline: { text: String(baseline), unit },
  };
}

export function evaluateBmi(values) {
  return calculateBmiResult(parseBmiInput(createBmiForm(values)).input);
}

/** Each dose is [genericName, doseText, intervalDays?]. */
export function evaluateRegimen(methodId, ...doses) {
  const items = doses.map(([genericName, dose, intervalDays], rowId) =>
    parseDoseRow({
      ...createDoseRow(rowId, genericName),
      doseText: String(dose),
      ...(intervalDays !== undefined && { interval: 'other', otherIntervalText: String(intervalDays) }),
    }),
  );
  return calculateEquivalence(items, methodId);
}
