import type { EncodedBitmap } from '../../src/services/liveDisplay/LiveDisplay';
import type { Cell } from '../../src/types/cell';

/** Returns the dark pixels row by row, as the Swift and Kotlin code reads them. */
export function decodeBitmap({ columnCount, rowCount, base64 }: EncodedBitmap): Cell[] {
  const bytes = atob(base64);
  return Array.from({ length: columnCount * rowCount }, (_, bitIndex) => bitIndex)
    .filter((bitIndex) => bytes.charCodeAt(bitIndex >> 3) & (0x80 >> (bitIndex & 7)))
    .map((bitIndex) => ({ x: bitIndex % columnCount, y: Math.floor(bitIndex / columnCount) }));
}
