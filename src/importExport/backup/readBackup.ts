import type { PickedFile } from '../../services/files/FileService';
import { FileError, withErrorCode } from '../FileError';
import { identifyFormat } from '../formats/identifyFormat';
import { MAX_BACKUP_BYTES, MAX_BACKUP_LINE_LENGTH } from '../limits';
import type { ProgressReporter } from '../progress';
import { readChunks } from '../readChunks';
import {
  BACKUP_HEADER,
  backupHeaderSchema,
  type BackupRecord,
  parseBackupRecord,
} from './backupFormat';

const SIZE_LIMIT = { maxBytes: MAX_BACKUP_BYTES, errorCode: 'backupTooLarge' } as const;

interface Line {
  text: string;
  hasLineBreak: boolean;
}

function assertBackupFormat(firstChunk: Uint8Array): void {
  const format = identifyFormat(firstChunk);
  if (format !== 'backup') throw new FileError(format === 'zip' ? 'zipArchive' : 'notBackup');
}

/** Skips blank lines. */
async function readLines(
  file: PickedFile,
  handleLine: (line: Line) => Promise<void>,
  reportProgress: ProgressReporter,
): Promise<void> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let isFirstChunk = true;
  let remainder = '';
  await readChunks(file, SIZE_LIMIT, async (chunk, progress) => {
    if (isFirstChunk) assertBackupFormat(chunk);
    isFirstChunk = false;
    const decoded = await withErrorCode('notUtf8', () => decoder.decode(chunk, { stream: true }));
    const lines = decoded.split('\n');
    lines[0] = remainder + lines[0];
    remainder = lines.pop() ?? '';
    if (remainder.length > MAX_BACKUP_LINE_LENGTH) throw new FileError('damaged');
    for (const text of lines) {
      if (text.trim()) await handleLine({ text, hasLineBreak: true });
    }
    await reportProgress(progress);
  });
  if (remainder.trim()) await handleLine({ text: remainder, hasLineBreak: false });
}

function parseLine<Value>(
  { text, hasLineBreak }: Line,
  parse: (json: string) => Value,
): Promise<Value> {
  return withErrorCode(hasLineBreak ? 'damaged' : 'truncated', () => parse(text));
}

/** Passes each record of file to handleRecord. Rejects with FileError at the first defect. */
export async function readBackup(
  file: PickedFile,
  handleRecord: (record: BackupRecord) => Promise<void> | void,
  reportProgress: ProgressReporter,
): Promise<void> {
  let header: { version: number } | undefined;
  let hasEnd = false;
  let recordCount = 0;

  async function handleLine(line: Line): Promise<void> {
    if (!header) {
      header = await parseLine(line, (json) => backupHeaderSchema.parse(JSON.parse(json)));
      if (header.version > BACKUP_HEADER.version) throw new FileError('newerBackup');
      return;
    }
    if (hasEnd) throw new FileError('damaged');
    const { version } = header;
    const record = await parseLine(line, (json) => parseBackupRecord(json, version));
    if (record.type === 'end' && record.recordCount !== recordCount) throw new FileError('damaged');
    hasEnd = record.type === 'end';
    recordCount += 1;
    await handleRecord(record);
  }

  await readLines(file, handleLine, reportProgress);
  if (!hasEnd) throw new FileError('truncated');
}
