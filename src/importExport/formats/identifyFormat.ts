import { strFromU8 } from 'fflate';
import { BACKUP_SIGNATURE } from '../backup/backupFormat';

export const HEADER_BYTES = 1024;

const SIGNATURES = [
  ['gzip', /^\x1f\x8b/],
  ['zip', /^PK(\x03\x04|\x05\x06)/],
  ['fit', /^[^]{8}\.FIT/],
  // Any byte-order mark passes, so that the UTF-8 decoder reports a wrong encoding.
  ['xml', /^[\s\0\xef\xbb\xbf\xfe\xff]*</],
] as const;

type FileFormat = (typeof SIGNATURES)[number][0] | 'backup' | 'unknown';

/** Returns a file's first bytes as one character each. */
export function decodeHeader(firstChunk: Uint8Array): string {
  return strFromU8(firstChunk.subarray(0, HEADER_BYTES), true);
}

/** Uses the content, because downloads and mail apps change extensions. */
export function identifyFormat(firstChunk: Uint8Array): FileFormat {
  const header = decodeHeader(firstChunk);
  const format = SIGNATURES.find(([, pattern]) => pattern.test(header))?.[0];
  return format ?? (header.includes(BACKUP_SIGNATURE) ? 'backup' : 'unknown');
}
