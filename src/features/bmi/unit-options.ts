import type { UnitSystem } from '@/domain/settings';
import type { RadioOption } from '@/ui/controls/radio-group';

export const UNIT_OPTIONS: RadioOption<UnitSystem>[] = [
  { value: 'metric', title: 'Metric' },
  { value: 'imperial', title: 'Imperial' },
];
