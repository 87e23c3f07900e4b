import { REVIEW_DATE } from '@/content/review';

export type UnitSystem = 'metric' | 'imperial';

export interface Settings {
  units: UnitSystem;
  historyEnabled: boolean;
  disclaimerAccepted: boolean;
  acceptedReviewDate: string;
}

export const DEFAULT_SETTINGS: Settings = {
  units: 'metric',
  historyEnabled: true,
  disclaimerAccepted: false,
  acceptedReviewDate: '',
};

export function isDisclaimerAccepted(settings: Settings): boolean {
  return settings.disclaimerAccepted && settings.acceptedReviewDate === REVIEW_DATE;
}
