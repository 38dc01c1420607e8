import FitParser, { type ParsedFit } from 'fit-file-parser';
import { FileError } from '../FileError';
import { MAX_FIT_MESSAGE_COUNT, MAX_TRACK_COUNT } from '../limits';
import { countFitMessages } from './countFitMessages';
import { identifyFormat } from './identifyFormat';

/** The header's first byte is its own length, and this uint32 is the length of the messages. */
const DATA_LENGTH_OFFSET = 4;
const CHECKSUM_BYTES = 2;
/** The file_id message comes first, and ends within this many bytes. */
const FILE_ID_BYTES = 128;
const TRACK_FILE_TYPES: readonly unknown[] = ['activity', 'course', undefined];

export interface DecodedFit {
  messages: Partial<ParsedFit>;
  /** The file was cut off, never finalized or damaged after these messages. */
  isPartial: boolean;
}

/** The parser reports the offset of the record at which it stopped. */
function getStopOffset(error: unknown): number {
  return error instanceof Error && 'byteOffset' in error ? Number(error.byteOffset) : NaN;
}

/** Decodes the messages before the first invalid one, whatever length the header declares. */
async function decodeMessages(bytes: Uint8Array, isPartial: boolean): Promise<DecodedFit> {
  if (bytes.length < bytes[0]) throw new FileError('truncated');
  const { buffer } = new Uint8Array(bytes);
  new DataView(buffer).setUint32(DATA_LENGTH_OFFSET, bytes.length - bytes[0], true);
  try {
    return { messages: await new FitParser().parseAsync(buffer), isPartial };
  } catch (error) {
    const stopOffset = getStopOffset(error);
    if (stopOffset < bytes.length) return decodeMessages(bytes.subarray(0, stopOffset), true);
    throw new FileError('damaged', error);
  }
}

/** Decodes one FIT file, or several that are concatenated. */
export async function decodeFitFiles(bytes: Uint8Array): Promise<DecodedFit[]> {
  const files: DecodedFit[] = [];
  let messageCount = 0;
  for (let rest = bytes; identifyFormat(rest) === 'fit';) {
    const dataLength = new DataView(rest.buffer, rest.byteOffset).getUint32(
      DATA_LENGTH_OFFSET,
      true,
    );
    // A device writes the length last, so it is still 0 after a loss of power.
    const isPartial = dataLength === 0 || rest[0] + dataLength > rest.length;
    const end = isPartial ? rest.length : rest[0] + dataLength;
    const file = rest.subarray(0, end);
    messageCount += countFitMessages(file, MAX_FIT_MESSAGE_COUNT);
    if (messageCount >= MAX_FIT_MESSAGE_COUNT || files.length >= MAX_TRACK_COUNT) {
      throw new FileError('tooManyPoints');
    }
    files.push(await decodeMessages(file, isPartial));
    rest = rest.subarray(end + CHECKSUM_BYTES);
  }
  return files;
}

/** False for the sleep, step and settings files that make up most of a Garmin export. */
export async function isTrackFit(header: Uint8Array): Promise<boolean> {
  const { messages } = await decodeMessages(header.subarray(0, FILE_ID_BYTES), true);
  return TRACK_FILE_TYPES.includes(messages.file_ids?.at(0)?.type);
}
