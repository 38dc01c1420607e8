import type { KeyValueStore } from '../../src/services/keyValueStore/KeyValueStore';

/** Android stores a larger value without an error, and then fails to read it. */
const MAX_READABLE_VALUE_LENGTH = 2 * 1024 * 1024;

/** AsyncStorage in memory, with Android's size limits and iOS's one-key-at-a-time removal. */
export class MemoryKeyValueStore implements KeyValueStore {
  /** A write fails when it would raise the total length of all values above this. */
  maxTotalLength = Infinity;
  /** Called before each key is set or removed. Throw from it to fail that write. */
  onWrite: (key: string, value: string | null) => void = () => undefined;
  /** Called before each key is read. Throw from it to fail that read. */
  onRead: (key: string) => void = () => undefined;

  private readonly values = new Map<string, string>();
  private totalLength = 0;

  constructor(initialValues: Record<string, string> = {}) {
    for (const [key, value] of Object.entries(initialValues)) this.writeValue(key, value);
  }

  getSnapshot(): Record<string, string> {
    return Object.fromEntries(this.values);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async getItem(key: string): Promise<string | null> {
    this.onRead(key);
    const value = this.values.get(key) ?? null;
    if (value !== null && value.length > MAX_READABLE_VALUE_LENGTH) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.writeValue(key, value);
  }

  async removeItems(keys: readonly string[]): Promise<void> {
    for (const key of keys) this.writeValue(key, null);
  }

  private writeValue(key: string, value: string | null): void {
    this.onWrite(key, value);
    const addedLength = (value?.length ?? 0) - (this.values.get(key)?.length ?? 0);
    if (addedLength > 0 && this.totalLength + addedLength > this.maxTotalLength) {
      throw new Error('database or disk is full');
    }
    this.totalLength += addedLength;
    if (value === null) this.values.delete(key);
    else this.values.set(key, value);
  }
}
