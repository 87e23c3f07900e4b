export interface Point {
  x: number;
  y: number;
}

export type LinearScale = (value: number) => number;

/** Maps domain onto range. A domain of zero width maps every value to the middle of range. */
export function createLinearScale(
  [domainStart, domainEnd]: [number, number],
  [rangeStart, rangeEnd]: [number, number],
): LinearScale {
  if (domainStart === domainEnd) return () => (rangeStart + rangeEnd) / 2;
  return (value) =>
    rangeStart + ((value - domainStart) / (domainEnd - domainStart)) * (rangeEnd - rangeStart);
}

function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

export function createLinePath(points: Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

// Every react-native-svg element is a native view, so all markers of one style share one path.

export function createCirclesPath(centers: Point[], radius: number): string {
  const outline = `m${-radius} 0a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`;
  return centers.map((center) => `M${formatPoint(center)}${outline}`).join('');
}

export function createDiamondsPath(centers: Point[], radius: number): string {
  const outline = `m0 ${-radius}l${radius} ${radius}l${-radius} ${radius}l${-radius} ${-radius}z`;
  return centers.map((center) => `M${formatPoint(center)}${outline}`).join('');
}
