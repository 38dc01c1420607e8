import { z } from 'zod';
import { FORMAT_VERSION, upgradeRecord } from '../../storage/migrations';
import { sampleChunkSchema } from '../../storage/sampleChunks';
import { profileSchema, routeRecordSchema, runSummarySchema } from '../../storage/schemas';

export const BACKUP_EXTENSION = 'jsonl';

/** The first line of a backup. Every later line is a BackupRecord. */
export const BACKUP_HEADER = { format: 'pacegeist-backup', version: FORMAT_VERSION } as const;

export const BACKUP_SIGNATURE = JSON.stringify(BACKUP_HEADER.format);

export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_HEADER.format),
  version: z.int().positive(),
});

/** A Bluetooth id, a health permission and a deletion time are valid only on their own phone. */
export const portableProfileSchema = profileSchema.omit({
  heartRateDevice: true,
  healthExport: true,
  dataDeletedAt: true,
});

export const backupRecordSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('profile'), profile: portableProfileSchema }),
  z.object({ type: z.literal('route'), route: routeRecordSchema }),
  z.object({
    type: z.literal('run'),
    summary: runSummarySchema,
    chunks: z.array(sampleChunkSchema),
  }),
  // The last line. recordCount is the number of records before it.
  z.object({ type: z.literal('end'), recordCount: z.int() }),
]);

export type BackupRecord = z.infer<typeof backupRecordSchema>;

/** Parses a line of a backup whose header has the given version. */
export function parseBackupRecord(json: string, version: number): BackupRecord {
  const record = z.looseObject({ type: z.string() }).parse(JSON.parse(json));
  if (record.type === 'profile')
    return backupRecordSchema.parse(upgradeRecord('profile', record, version));
  if (record.type === 'route') record.route = upgradeRecord('route', record.route, version);
  if (record.type === 'run') record.summary = upgradeRecord('run', record.summary, version);
  return backupRecordSchema.parse(record);
}
