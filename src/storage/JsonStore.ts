import { z } from 'zod';
import type { KeyValueStore } from '../services/keyValueStore/KeyValueStore';
import { FORMAT_VERSION } from './migrations';

const envelopeSchema = z.object({
  version: z.int().min(1).max(FORMAT_VERSION),
  data: z.unknown(),
});

/** Converts data of the given version to FORMAT_VERSION. */
type Upgrade = (data: unknown, version: number) => unknown;

/** The value was read and cannot be used. Unlike a failed read, this does not pass with a retry. */
export class InvalidValueError extends Error {
  constructor(key: string, cause: unknown) {
    super(`The stored value at key "${key}" is missing or invalid`, { cause });
  }
}

/** A rejection handler for a caller that can do without the value. It rethrows a failed read. */
export function mapInvalidValueToNull(error: unknown): null {
  if (error instanceof InvalidValueError) return null;
  throw error;
}

/**
 * Stores JSON values that each carry their format version. An older value is upgraded as it is
 * read, so a migration has no write that could be interrupted.
 */
export class JsonStore {
  constructor(private readonly keyValueStore: KeyValueStore) {}

  getAllKeys(): Promise<readonly string[]> {
    return this.keyValueStore.getAllKeys();
  }

  /** Rejects with InvalidValueError, or with the key-value store's error when the read fails. */
  async read<Data>(key: string, schema: z.ZodType<Data>, upgrade?: Upgrade): Promise<Data> {
    const json = await this.keyValueStore.getItem(key);
    try {
      const { version, data } = envelopeSchema.parse(JSON.parse(json ?? 'null'));
      return schema.parse(upgrade ? upgrade(data, version) : data);
    } catch (error) {
      throw new InvalidValueError(key, error);
    }
  }

  write(key: string, data: unknown): Promise<void> {
    return this.writeJson(key, JSON.stringify(data));
  }

  /** Like write, for data that is already serialized. */
  writeJson(key: string, dataJson: string): Promise<void> {
    return this.keyValueStore.setItem(key, `{"version":${FORMAT_VERSION},"data":${dataJson}}`);
  }

  async remove(keys: readonly string[]): Promise<void> {
    if (keys.length > 0) await this.keyValueStore.removeItems(keys);
  }
}
