import type { EncodedBitmap } from '../../services/liveDisplay/LiveDisplay';
import type { Cell } from '../../types/cell';
import { type GridSize, tracePolyline } from '../../utils/pixelLine';

/** A one-bit image whose columnCount is a multiple of 8. Everything drawn must lie inside it. */
export class Bitmap {
  constructor(
    private readonly size: GridSize,
    private readonly bytes = Array<number>((size.columnCount / 8) * size.rowCount).fill(0),
  ) {}

  clone(): Bitmap {
    return new Bitmap(this.size, this.bytes.slice());
  }

  drawPixel(x: number, y: number): void {
    this.bytes[(y * this.size.columnCount + x) >> 3] |= 0x80 >> (x & 7);
  }

  drawRect(left: number, top: number, width: number, height: number): this {
    for (let y = top; y < top + height; y += 1) {
      for (let x = left; x < left + width; x += 1) this.drawPixel(x, y);
    }
    return this;
  }

  drawPolyline(vertices: readonly Cell[]): void {
    tracePolyline(vertices, this.size, (x, y) => this.drawPixel(x, y));
  }

  /** Adds the dark pixels of another bitmap. Each of its bytes overlaps up to two bytes here. */
  drawBitmap({ size, bytes: sourceBytes }: Bitmap, left: number, top: number): this {
    const { bytes } = this;
    const { columnCount, rowCount } = size;
    const shift = left & 7;
    for (let y = 0; y < rowCount; y += 1) {
      const firstBitIndex = (top + y) * this.size.columnCount + left;
      for (let x = 0; x < columnCount; x += 8) {
        const sourceByte = sourceBytes[(y * columnCount + x) >> 3];
        const index = (firstBitIndex + x) >> 3;
        const overflowByte = (sourceByte << (8 - shift)) & 0xff;
        bytes[index] |= sourceByte >> shift;
        if (overflowByte > 0) bytes[index + 1] |= overflowByte;
      }
    }
    return this;
  }

  encode(): EncodedBitmap {
    const { columnCount, rowCount } = this.size;
    return { columnCount, rowCount, base64: btoa(String.fromCharCode(...this.bytes)) };
  }
}
