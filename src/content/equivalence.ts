export type MethodId = 'consensus' | 'ddd';

export interface EquivalenceMethod {
  name: string;
  basis: string;
  unit: string;
  shortUnit: string;
  decimalCount: number;
  /** A result above this value suggests a typing error. It is not a maximum dose. */
  unusuallyHighAbove: number;
  otherMethodId: MethodId;
}

export const METHODS: Record<MethodId, EquivalenceMethod> = {
  consensus: {
    name: 'CPZ-100 consensus',
    basis: 'dose ÷ drug reference × 100 mg CPZ',
    unit: 'mg chlorpromazine/day',
    shortUnit: 'mg CPZ/day',
    decimalCount: 1,
    unusuallyHighAbove: 1500,
    otherMethodId: 'ddd',
  },
  ddd: {
    name: 'WHO DDD',
    basis: 'dose ÷ defined daily dose',
    unit: '× DDD',
    shortUnit: '× DDD',
    decimalCount: 2,
    unusuallyHighAbove: 5,
    otherMethodId: 'consensus',
  },
};

/** The daily chlorpromazine dose that every consensus dose is equivalent to. */
export const CONSENSUS_CHLORPROMAZINE_MG = 600;
export const CHLORPROMAZINE_DDD_MG = 300;

export const NO_DATA = 'No data';
export const UNUSUALLY_HIGH_WARNING = 'Unusually high. Check the dose and interval.';
