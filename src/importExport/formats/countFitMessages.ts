/** Bits of a record's first byte, and the layout of a definition, from the FIT protocol. */
const FLAGS = { compressedTime: 0x80, definition: 0x40, developerFields: 0x20 };
const LOCAL_TYPE = { mask: 0x0f, compressedShift: 5, compressedMask: 0x03 };
const DEFINITION = { fieldCountOffset: 5, fieldBytes: 3 };

/** Reads the list of field definitions at start, which begins with their count. */
function readFields(bytes: Uint8Array, start: number): { messageBytes: number; end: number } {
  const end = start + 1 + bytes[start] * DEFINITION.fieldBytes;
  let messageBytes = 0;
  for (let offset = start + 1; offset < end; offset += DEFINITION.fieldBytes)
    messageBytes += bytes[offset + 1];
  return { messageBytes, end };
}

/** Counts up to maxCount messages without decoding them, which the FIT parser cannot do. */
export function countFitMessages(bytes: Uint8Array, maxCount: number): number {
  const sizesByType: number[] = [];
  let count = 0;
  for (let offset = bytes[0]; offset < bytes.length && count < maxCount; count += 1) {
    const header = bytes[offset];
    const isCompressed = (header & FLAGS.compressedTime) !== 0;
    const type = isCompressed
      ? (header >> LOCAL_TYPE.compressedShift) & LOCAL_TYPE.compressedMask
      : header & LOCAL_TYPE.mask;
    if (isCompressed || !(header & FLAGS.definition)) {
      // The parser, too, stops at a message without a definition.
      offset += 1 + (sizesByType[type] ?? Infinity);
      continue;
    }
    const fields = readFields(bytes, offset + DEFINITION.fieldCountOffset);
    const extraFields = header & FLAGS.developerFields ? readFields(bytes, fields.end) : null;
    sizesByType[type] = fields.messageBytes + (extraFields?.messageBytes ?? 0);
    offset = (extraFields ?? fields).end;
  }
  return count;
}
