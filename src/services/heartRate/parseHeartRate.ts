const UINT16_FORMAT_FLAG = 0b001;
const CONTACT_DETECTED_FLAG = 0b010;
const CONTACT_SUPPORTED_FLAG = 0b100;

/**
 * Reads a Bluetooth Heart Rate Measurement: a flags byte, then 8 or 16 little-endian bits.
 * Returns null when it is truncated or the strap reports that it is off the skin.
 */
export function parseHeartRate([flags, ...payload]: readonly number[]): number | null {
  const byteCount = flags & UINT16_FORMAT_FLAG ? 2 : 1;
  const isContactLost = flags & CONTACT_SUPPORTED_FLAG && !(flags & CONTACT_DETECTED_FLAG);
  if (payload.length < byteCount || isContactLost) return null;
  return byteCount === 2 ? payload[0] | (payload[1] << 8) : payload[0];
}
