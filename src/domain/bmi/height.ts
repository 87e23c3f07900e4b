import { roundToTenth } from '../numbers/rounding';

export interface ImperialHeight {
  units: 'imperial';
  feet: number;
  inches: number;
}

export type Height = { units: 'metric'; centimetres: number } | ImperialHeight;

export const CM_PER_INCH = 2.54;
export const INCHES_PER_FOOT = 12;

export function getHeightCm(height: Height): number {
  if (height.units === 'metric') return height.centimetres;
  return (height.feet * INCHES_PER_FOOT + height.inches) * CM_PER_INCH;
}

/** Rounds before splitting, so that 71.97 inches is 6 ft 0 in and never 5 ft 12 in. */
export function splitInches(totalInches: number): ImperialHeight {
  const roundedInches = roundToTenth(totalInches);
  return {
    units: 'imperial',
    feet: Math.floor(roundedInches / INCHES_PER_FOOT),
    inches: roundToTenth(roundedInches % INCHES_PER_FOOT),
  };
}

export function formatHeight(height: Height): string {
  return height.units === 'metric' ? `${height.centimetres} cm` : `${height.feet} ft ${height.inches} in`;
}
