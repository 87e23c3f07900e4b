import { z } from 'zod';

import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';

import type { KeyValueStorage } from './key-value-storage';

const settingsSchema: z.ZodType<Settings> = z.object({
  units: z.enum(['metric', 'imperial']),
  historyEnabled: z.boolean(),
  disclaimerAccepted: z.boolean(),
  acceptedReviewDate: z.string(),
});

/** Rejects when the read fails or the stored value does not match the schema. */
export async function readSettings(storage: KeyValueStorage): Promise<Settings> {
  const json = await storage.get('settings');
  return json === null ? DEFAULT_SETTINGS : settingsSchema.parse(JSON.parse(json));
}

export function writeSettings(storage: KeyValueStorage, settings: Settings): Promise<void> {
  return storage.set('settings', JSON.stringify(settings));
}
