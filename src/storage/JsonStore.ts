import { z } from 'zod';
import type { KeyValueStore } from '../services/keyValueStore/KeyValueStore';

/** Every value carries its own version, so a migration can proceed one atomic write at a time. */
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

export class UnreadableValueError extends Error {
  constructor(key: string, cause: unknown) {
    super(`The stored value at key "${key}" is missing or invalid`, { cause });
  }
}

/** Stores versioned JSON values and validates them on read. */
export class JsonStore {
  constructor(private readonly keyValueStore: KeyValueStore) {}

  getAllKeys(): Promise<readonly string[]> {
    return this.keyValueStore.getAllKeys();
  }

  /** Throws UnreadableValueError unless the value at key exists and matches schema. */
  async read<Data>(key: string, schema: z.ZodType<Data>): Promise<Data> {
    try {
      const json = await this.keyValueStore.getItem(key);
      return schema.parse(envelopeSchema.parse(JSON.parse(json ?? 'null')).data);
    } catch (error) {
      throw new UnreadableValueError(key, error);
    }
  }

  write(key: string, data: unknown): Promise<void> {
    return this.keyValueStore.setItem(key, JSON.stringify({ version: FORMAT_VERSION, data }));
  }

  async remove(keys: readonly string[]): Promise<void> {
    if (keys.length > 0) await this.keyValueStore.removeItems(keys);
  }
}
