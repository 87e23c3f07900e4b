// Exact integer arithmetic, written from the published formulas. This file imports nothing from src/.

/** Divides with ties away from zero. denominator must be positive. */
function divideRounded(numerator: bigint, denominator: bigint): bigint {
  if (numerator < 0n) return -divideRounded(-numerator, denominator);
  return (2n * numerator + denominator) / (2n * denominator);
}

function raiseToPower(base: bigint, degree: 2 | 3): bigint {
  return degree === 2 ? base * base : base * base * base;
}

/** Prints scaledValue / 10^decimalCount. */
export function formatScaled(scaledValue: bigint | number, decimalCount = 1): string {
  if (scaledValue < 0) return `−${formatScaled(-scaledValue, decimalCount)}`;
  const digits = String(scaledValue).padStart(decimalCount + 1, '0');
  return `${digits.slice(0, -decimalCount)}.${digits.slice(-decimalCount)}`;
}

/** Rounds 10 × qt / root(rr) by bisection: the largest n with (2n − 1)^degree × rr ≤ (20 × qt)^degree. */
function roundRootCorrection(qt: bigint, [rrNumerator, rrDenominator]: bigint[], degree: 2 | 3): bigint {
  const limit = raiseToPower(20n * qt, degree) * rrDenominator;
  let [low, high] = [1n, 16_384n];
  while (high - low > 1n) {
    const middle = (low + high) / 2n;
    if (raiseToPower(2n * middle - 1n, degree) * rrNumerator <= limit) low = middle;
    else high = middle;
  }
  return low;
}

/** Returns Bazett, Fridericia, Framingham and Hodges in tenths of a millisecond. RR in seconds is the given fraction. */
export function calculateQtcTenths(qtMs: number, rrFraction: [number, number]): bigint[] {
  const qt = BigInt(qtMs);
  const rr = rrFraction.map(BigInt);
  const [numerator, denominator] = rr;
  return [
    roundRootCorrection(qt, rr, 2),
    roundRootCorrection(qt, rr, 3),
    divideRounded(10n * (qt * denominator + 154n * (denominator - numerator)), denominator),
    divideRounded(10n * (qt * numerator + 105n * (denominator - numerator)), numerator),
  ];
}

export function describeQtc(tenths: bigint, sex: string): string {
  const statuses = [
    [5000, 'highRisk'],
    [sex === 'male' ? 4501 : 4601, 'prolonged'],
    [2000, 'normal'],
    [-Infinity, 'implausible'],
  ];
  return `${formatScaled(tenths)} ${statuses.find(([minimum]) => tenths >= minimum)[1]}`;
}

function describeBmi(tenths: bigint): string {
  const categories = [
    [400, 'Obese III'],
    [350, 'Obese II'],
    [300, 'Obese I'],
    [250, 'Overweight'],
    [185, 'Normal'],
    [0, 'Underweight'],
  ];
  return `${formatScaled(tenths)} ${categories.find(([minimum]) => tenths >= minimum)[1]}`;
}

export function describeMetricBmi(heightCm: number, weightTenthsKg: number): string {
  return describeBmi(divideRounded(BigInt(weightTenthsKg) * 10_000n, raiseToPower(BigInt(heightCm), 2)));
}

export function describeImperialBmi(heightTenthsInch: number, weightTenthsLb: number): string {
  return describeBmi(
    divideRounded(
      BigInt(weightTenthsLb) * 45_359_237n * 100n,
      raiseToPower(BigInt(heightTenthsInch) * 254n, 2),
    ),
  );
}

export function describeWeightGain(baselineTenths: number, weightTenths: number): string {
  const percentTenths = divideRounded(1000n * BigInt(weightTenths - baselineTenths), BigInt(baselineTenths));
  const thresholdTenths = (BigInt(baselineTenths) * 107n + 99n) / 100n;
  return `+${formatScaled(percentTenths)}% ${percentTenths >= 70n} ${formatScaled(thresholdTenths)}`;
}

export function describeScale(scores: number[]): string {
  const total = scores.reduce((sum, score) => sum + BigInt(score), 0n);
  const upperBands = scores.length === 9 ? ['Moderately severe', 'Severe', 'Severe'] : ['Severe', 'Severe'];
  return `${total} ${['Minimal', 'Mild', 'Moderate', ...upperBands][total / 5n]} ${scores[8] > 0}`;
}

export function describeConsensusEquivalent(
  doseHundredthsMg: number,
  intervalDays: number,
  reference?: { doseMg: number; intervalDays: number },
): string {
  if (!reference) return 'No data';
  const tenths = divideRounded(
    BigInt(doseHundredthsMg) * BigInt(reference.intervalDays) * 60n,
    BigInt(intervalDays) * BigInt(reference.doseMg),
  );
  return tenths === 0n ? '<0.1' : formatScaled(tenths).replace('.0', '');
}

export function describeDddRatio(doseHundredthsMg: number, intervalDays: number, dddMg?: number): string {
  if (!dddMg) return 'No data';
  const [integerDigits, decimalDigit = '0'] = String(dddMg).split('.');
  const hundredths = divideRounded(
    BigInt(doseHundredthsMg) * 10n,
    BigInt(intervalDays) * BigInt(integerDigits + decimalDigit),
  );
  return hundredths === 0n ? '<0.01' : formatScaled(hundredths, 2);
}
