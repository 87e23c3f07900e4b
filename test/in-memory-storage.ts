import type { KeyValueStorage, StorageKey } from '@/storage/key-value-storage';

type Operation = keyof KeyValueStorage;

export class InMemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  /** A call rejects while this set contains its operation and key, for example "set scaleEntries". */
  readonly failingCalls = new Set<`${Operation} ${StorageKey}`>();

  /** initialValues are serialized as JSON. */
  constructor(initialValues: Partial<Record<StorageKey, unknown>> = {}) {
    for (const [key, value] of Object.entries(initialValues)) this.values.set(key, JSON.stringify(value));
  }

  async get(key: StorageKey): Promise<string | null> {
    this.throwIfFailing('get', key);
    return this.values.get(key) ?? null;
  }

  async set(key: StorageKey, value: string): Promise<void> {
    this.throwIfFailing('set', key);
    this.values.set(key, value);
  }

  async remove(key: StorageKey): Promise<void> {
    this.throwIfFailing('remove', key);
    this.values.delete(key);
  }

  /** Returns the parsed value without the effect of failingCalls, or null when key is absent. */
  readJson(key: StorageKey): unknown {
    return JSON.parse(this.values.get(key) ?? 'null');
  }

  private throwIfFailing(operation: Operation, key: StorageKey): void {
    if (this.failingCalls.has(`${operation} ${key}`)) {
      throw new Error(`Simulated failure of ${operation}("${key}")`);
    }
  }
}
