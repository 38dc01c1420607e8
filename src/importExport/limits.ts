export const BYTES_PER_MB = 1_000_000;

/** Also after decompression. 24 hours at 1 Hz are about 60 MB as TCX, the largest format. */
export const MAX_IMPORT_BYTES = 100 * BYTES_PER_MB;
/** The FIT parser holds every message in memory. 24 hours at 1 Hz are about 5 MB. */
export const MAX_FIT_BYTES = 20 * BYTES_PER_MB;
/** Per file. It is 69 hours at 1 Hz. */
export const MAX_POINT_COUNT = 250_000;
export const MAX_BACKUP_BYTES = 2000 * BYTES_PER_MB;
/** In UTF-16 code units. A run with MAX_POINT_COUNT samples needs under a third of it. */
export const MAX_BACKUP_LINE_LENGTH = 32_000_000;
/** A shorter activity is an accidental start. */
export const MIN_RUN_DISTANCE_M = 50;
