const UNIT_PATTERN = / ?(mg\/day|days|kg|lb|ms|in|m|%)/g;
const ARITHMETIC_PATTERN = /^[\d\s.+−×÷/()√³²]+$/;

function evaluateExpression(text) {
  const source = text
    .replaceAll('−', '-')
    .replaceAll('×', '*')
    .replaceAll('÷', '/')
    .replaceAll('²', '**2')
    .replace(/³√([\d.]+|\(.+?\))/g, 'Math.cbrt($1)')
    .replace(/√([\d.]+|\(.+?\))/g, 'Math.sqrt($1)');
  return new Function(`return ${source}`)();
}

/** Returns every "expression = result" of an export. A strength such as "234 mg = 150 mg eq." is not arithmetic. */
export function listEquations(exportText) {
  return exportText
    .split('\n')
    .filter((line) => line.includes(' = ') && !line.includes('mg eq.'))
    .map((line) => line.split(': ').at(-1).replace(', rounded up', '').replace(UNIT_PATTERN, '').trim());
}

/** True when the left side, retyped, rounds to the printed right side. */
export function isEquationTrue(equation) {
  const sides = equation.split(' = ');
  if (!sides.every((side) => ARITHMETIC_PATTERN.test(side))) return false;
  const [actual, printed] = sides.map(evaluateExpression);
  const decimalCount = sides[1].split('.')[1]?.length ?? 0;
  return Math.abs(actual - printed) * 10 ** decimalCount <= 0.5 + 1e-7;
}
