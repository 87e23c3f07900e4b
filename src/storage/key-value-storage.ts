export type StorageKey = 'scaleEntries' | 'settings';

/** Every method rejects when the underlying store fails. */
export interface KeyValueStorage {
  get: (key: StorageKey) => Promise<string | null>;
  set: (key: StorageKey, value: string) => Promise<void>;
  remove: (key: StorageKey) => Promise<void>;
}
