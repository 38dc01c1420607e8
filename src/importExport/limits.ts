export const BYTES_PER_MB = 1_000_000;
export const BYTES_PER_GB = 1000 * BYTES_PER_MB;

/** Also after decompression. 24 hours at 1 Hz are about 60 MB as TCX, the largest format. */
export const MAX_IMPORT_BYTES = 100 * BYTES_PER_MB;
/** The FIT parser holds every message in memory. 24 hours at 1 Hz are about 5 MB. */
export const MAX_FIT_BYTES = 20 * BYTES_PER_MB;
/** Per file. It is 69 hours at 1 Hz. */
export const MAX_POINT_COUNT = 250_000;
export const MAX_TRACK_COUNT = 10_000;
/** A watch writes up to three other messages for each point. */
export const MAX_FIT_MESSAGE_COUNT = 4 * MAX_POINT_COUNT;
/** Real GPX and TCX files have about 10 levels. */
export const MAX_XML_DEPTH = 64;
/** The most characters between two XML elements. */
export const MAX_XML_TOKEN_LENGTH = 1_000_000;
/** For a zip, and for the unpacked size of its activity files and inner zips together. */
export const MAX_ARCHIVE_BYTES = 20 * BYTES_PER_GB;
/** In a zip and its inner zips together. A Garmin watch adds several files for each day worn. */
export const MAX_ENTRY_COUNT = 250_000;
/** Enough for MAX_ENTRY_COUNT entries with paths of 200 characters. */
export const MAX_ZIP_DIRECTORY_BYTES = 64 * BYTES_PER_MB;
/** A Garmin export has zips in a zip, which is a depth of 2. */
export const MAX_ZIP_DEPTH = 3;
export const MAX_BACKUP_BYTES = 2000 * BYTES_PER_MB;
/** In UTF-16 code units. A run with MAX_POINT_COUNT samples needs under a third of it. */
export const MAX_BACKUP_LINE_LENGTH = 32_000_000;
/** A shorter activity is an accidental start. */
export const MIN_RUN_DISTANCE_M = 50;
