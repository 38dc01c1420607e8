import { Bitmap } from '../Bitmap';

const SIZE = { columnCount: 24, rowCount: 3 };

test('packs rows from the top, most significant bit first', () => {
  const bitmap = new Bitmap({ columnCount: 8, rowCount: 2 });

  bitmap.drawPixel(0, 0);
  bitmap.drawPixel(6, 1);

  expect([...Buffer.from(bitmap.encode().base64, 'base64')]).toEqual([0b1000_0000, 0b0000_0010]);
});

test.each([0, 1, 7, 8, 13])('drawBitmap adds the pixels of its source at column %i', (left) => {
  const background = new Bitmap(SIZE).drawRect(12, 0, 1, 3);
  const source = new Bitmap({ columnCount: 16, rowCount: 2 }).drawRect(0, 0, 11, 2);

  const bitmap = background.clone().drawBitmap(source, left, 1);

  expect(bitmap.encode()).toEqual(background.drawRect(left, 1, 11, 2).encode());
});
