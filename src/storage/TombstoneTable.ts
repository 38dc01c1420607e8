import { z } from 'zod';
import type { Tombstone } from '../types/tombstone';
import { createUpdatedAt } from '../utils/timestamps';
import type { JsonStore } from './JsonStore';
import { RecordTable, type RecordTableOptions } from './RecordTable';
import { tombstoneSchema } from './schemas';

interface VersionedRecord {
  id: string;
  updatedAt: string;
}

function isTombstone(row: VersionedRecord): row is Tombstone {
  return 'deleted' in row;
}

function createTombstone(record: VersionedRecord, nowMs: number): Tombstone {
  return { id: record.id, updatedAt: createUpdatedAt(nowMs, record.updatedAt), deleted: true };
}

/** A table in which deletion replaces a record with a newer tombstone. */
export class TombstoneTable<Entity extends VersionedRecord> extends RecordTable<
  Entity | Tombstone
> {
  constructor(store: JsonStore, options: RecordTableOptions<Entity>) {
    super(store, {
      ...options,
      rowSchema: z.union([options.rowSchema, tombstoneSchema]),
      mergeRows: (first, second) => (first.updatedAt > second.updatedAt ? first : second),
    });
  }

  getRecords(): Entity[] {
    return this.getAll().filter((row): row is Entity => !isTombstone(row));
  }

  isDeleted(id: string): boolean {
    const row = this.get(id);
    return row !== undefined && isTombstone(row);
  }

  findRecord(id: string): Entity | undefined {
    const row = this.get(id);
    return row && !isTombstone(row) ? row : undefined;
  }

  getRecord(id: string): Entity {
    const record = this.findRecord(id);
    if (!record) throw new Error(`Table "${this.options.name}" has no record with id "${id}"`);
    return record;
  }

  /** Returns record with an updatedAt later than its own and than that of the stored row. */
  renewUpdatedAt<Changed extends VersionedRecord>(record: Changed, nowMs: number): Changed {
    const updatedAt = createUpdatedAt(nowMs, record.updatedAt, this.get(record.id)?.updatedAt);
    return { ...record, updatedAt };
  }

  async deleteRecord(id: string, nowMs: number): Promise<void> {
    const record = this.findRecord(id);
    if (record) await this.put(createTombstone(record, nowMs));
  }

  deleteAllRecords(nowMs: number): Promise<void> {
    return this.replacePages((rows) =>
      rows.map((row) => (isTombstone(row) ? row : createTombstone(row, nowMs))),
    );
  }
}
