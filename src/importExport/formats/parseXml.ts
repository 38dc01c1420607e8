import { FileError, type FileErrorCode, getErrorCode, withErrorCode } from '../FileError';
import type { ProgressReporter } from '../progress';
import type { Track } from '../Track';
import { XmlTokenizer } from './XmlTokenizer';

/** After these errors, the points before them are still valid. */
const RECOVERABLE_CODES: readonly FileErrorCode[] = ['invalidXml', 'truncated'];
/** Unwritten flash memory reads as this byte, which UTF-8 never has. */
const ERASED_BYTE = 0xff;

function removeErasedEnd(chunks: readonly Uint8Array[]): Uint8Array[] {
  const isWritten = (byte: number): boolean => byte !== ERASED_BYTE;
  const lastIndex = chunks.findLastIndex((chunk) => chunk.some(isWritten));
  const lastChunk = chunks[lastIndex];
  return [
    ...chunks.slice(0, lastIndex),
    lastChunk.subarray(0, lastChunk.findLastIndex(isWritten) + 1),
  ];
}

/** Parses a GPX or TCX document. A damaged one gives its points up to the damage. */
export async function parseXml(
  chunks: readonly Uint8Array[],
  reportProgress: ProgressReporter,
): Promise<Track[]> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const tokenizer = new XmlTokenizer();
  try {
    for (const [index, chunk] of removeErasedEnd(chunks).entries()) {
      const text = await withErrorCode('notUtf8', () => decoder.decode(chunk, { stream: true }));
      await withErrorCode('invalidXml', () => tokenizer.writeText(text));
      await reportProgress((index + 1) / chunks.length);
    }
    await withErrorCode('truncated', () => tokenizer.endDocument());
  } catch (error) {
    if (!RECOVERABLE_CODES.includes(getErrorCode(error)) || !tokenizer.reader?.hasPoints()) {
      throw error;
    }
    tokenizer.reader.markPartial();
  }
  if (!tokenizer.reader) throw new FileError('truncated');
  return tokenizer.reader.getTracks();
}
