import { registerApp } from '@/register-app';
import { SAMPLE_HISTORY } from '@test/fixtures/scale-entries';
import { ACCEPTED_SETTINGS } from '@test/fixtures/settings';
import { InMemoryStorage } from '@test/in-memory-storage';
import { registerRootComponent } from 'expo';

import { ComponentGallery } from './component-gallery';

function createFailingStorage(): InMemoryStorage {
  const storage = new InMemoryStorage();
  for (const key of ['scaleEntries', 'settings'] as const) {
    storage.failingCalls.add(`get ${key}`).add(`set ${key}`).add(`remove ${key}`);
  }
  return storage;
}

switch (process.env.EXPO_PUBLIC_SCENARIO) {
  case 'sample':
    registerApp({
      storage: new InMemoryStorage({ settings: ACCEPTED_SETTINGS, scaleEntries: SAMPLE_HISTORY }),
    });
    break;
  case 'storage-failure':
    registerApp({ storage: createFailingStorage() });
    break;
  case 'gallery':
    registerRootComponent(ComponentGallery);
    break;
  default:
    throw new Error(
      `EXPO_PUBLIC_SCENARIO must be sample, storage-failure or gallery, received ${process.env.EXPO_PUBLIC_SCENARIO}`,
    );
}
