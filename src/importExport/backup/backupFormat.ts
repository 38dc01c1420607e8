import { z } from 'zod';
import { hiddenSuggestionSchema } from '../../storage/ghostSchemas';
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

const backupRecordSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('profile'), profile: portableProfileSchema }),
  z.object({ type: z.literal('route'), route: routeRecordSchema }),
  z.object({
    type: z.literal('run'),
    summary: runSummarySchema,
    chunks: z.array(sampleChunkSchema),
  }),
  z.object({ type: z.literal('hiddenSuggestion'), suggestion: hiddenSuggestionSchema }),
  // The last line. recordCount is the number of records before it.
  z.object({ type: z.literal('end'), recordCount: z.int() }),
]);

export type BackupRecord = z.infer<typeof backupRecordSchema>;

function upgradeLine(line: Record<string, unknown>, version: number): unknown {
  switch (line.type) {
    case 'profile':
      return upgradeRecord('profile', line, version);
    case 'route':
      return { ...line, route: upgradeRecord('route', line.route, version) };
    case 'run':
      return { ...line, summary: upgradeRecord('run', line.summary, version) };
    case 'hiddenSuggestion':
      return { ...line, suggestion: upgradeRecord('hiddenSuggestion', line.suggestion, version) };
    default:
      return line;
  }
}

/** Parses a line of a backup whose header has the given version. */
export function parseBackupRecord(json: string, version: number): BackupRecord {
  return backupRecordSchema.parse(
    upgradeLine(JSON.parse(json) as Record<string, unknown>, version),
  );
}
