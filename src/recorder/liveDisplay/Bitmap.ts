import type { EncodedBitmap } from '../../services/liveDisplay/LiveDisplay';
import type { Cell } from '../../types/cell';
import type { GridSize } from '../../utils/pixelLine';

export function listRectCells(left: number, top: number, width: number, height: number): Cell[] {
  return Array.from({ length: width * height }, (_, index) => ({
    x: left + (index % width),
    y: top + Math.floor(index / width),
  }));
}

/** A one-bit image. Everything drawn must lie inside it. */
export class Bitmap {
  constructor(
    private readonly size: GridSize,
    private readonly bytes = Array<number>(Math.ceil((size.columnCount * size.rowCount) / 8)).fill(
      0,
    ),
  ) {}

  clone(): Bitmap {
    return new Bitmap(this.size, this.bytes.slice());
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
