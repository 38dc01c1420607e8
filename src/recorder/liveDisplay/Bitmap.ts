import type { EncodedBitmap } from '../../services/liveDisplay/LiveDisplay';
import type { Cell } from '../../types/cell';
import type { GridSize } from '../../utils/pixelLine';

/** A one-bit image. Everything drawn must lie inside it. */
export class Bitmap {
  private readonly bytes: number[];

  constructor(private readonly size: GridSize) {
    this.bytes = new Array<number>(Math.ceil((size.columnCount * size.rowCount) / 8)).fill(0);
  }

  drawCells(cells: readonly Cell[], left = 0, top = 0): this {
    const { bytes } = this;
    const { columnCount } = this.size;
    for (const { x, y } of cells) {
      const bitIndex = (top + y) * columnCount + left + x;
      bytes[bitIndex >> 3] |= 0x80 >> (bitIndex & 7);
    }
    return this;
  }

  encode(): EncodedBitmap {
    return { ...this.size, base64: btoa(String.fromCharCode(...this.bytes)) };
  }
}
