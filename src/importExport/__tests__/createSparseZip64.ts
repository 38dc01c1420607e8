const OVERFLOW = 0xffffffff;

/** Returns a record of size bytes, with each [offset, byte count, value] of fields in it. */
function createRecord(signature, size, fields) {
  const record = Buffer.alloc(size);
  record.write(signature, 'latin1');
  for (const [offset, byteCount, value] of fields)
    record.writeUIntLE(value, offset, Math.min(6, byteCount));
  return record;
}

function createDirectoryEntry({ path, sizeBytes, unpackedBytes }, headerOffset) {
  const overflowFields = [20, 24, 42].map((offset) => [offset, 4, OVERFLOW]);
  const zip64Fields = [unpackedBytes, sizeBytes, headerOffset].map((value, index) => [
    4 + 8 * index,
    8,
    value,
  ]);
  return Buffer.concat([
    createRecord('PK\x01\x02', 46, [...overflowFields, [28, 2, path.length], [30, 2, 28]]),
    Buffer.from(path),
    createRecord('\x01\x00\x18\x00', 28, zip64Fields),
  ]);
}

/**
 * Returns a readable Zip64 file of uncompressed entries, which fflate cannot write. An entry with
 * sizeBytes in place of content is zeros that take no memory.
 */
export function createSparseZip64(entries, declaredCount = entries.length) {
  const parts = [];
  let size = 0;
  function appendPart(bytes, length = bytes.length) {
    parts.push({ start: size, bytes });
    size += length;
    return size - length;
  }

  const directory = Buffer.concat(
    entries.map(
      ({
        path,
        content = '',
        sizeBytes = Buffer.byteLength(content),
        unpackedBytes = sizeBytes,
      }) => {
        const headerOffset = appendPart(createRecord('PK\x03\x04', 30, [[26, 2, path.length]]));
        appendPart(Buffer.from(path + content), path.length + sizeBytes);
        return createDirectoryEntry({ path, sizeBytes, unpackedBytes }, headerOffset);
      },
    ),
  );
  const endFields = [
    [32, 8, declaredCount],
    [40, 8, directory.length],
    [48, 8, appendPart(directory)],
  ];
  const endOffset = appendPart(createRecord('PK\x06\x06', 56, endFields));
  appendPart(createRecord('PK\x06\x07', 20, [[8, 8, endOffset]]));
  appendPart(createRecord('PK\x05\x06', 22, [[16, 4, OVERFLOW]]));

  async function readBytes(offset, length) {
    const range = Buffer.alloc(Math.min(length, size - offset));
    for (const { start, bytes } of parts) {
      if (offset >= start + bytes.length) continue;
      bytes.copy(range, Math.max(0, start - offset), Math.max(0, offset - start));
    }
    return range;
  }

  return { sizeBytes: size, readBytes };
}
