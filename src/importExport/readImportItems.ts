import type { ActivitySource } from './ActivitySource';
import { applyListing } from './applyListing';
import { FileError, type FileErrorCode, getErrorCode } from './FileError';
import { isOtherSport } from './formats/sports';
import { type ConversionOptions, type ImportItem, shortenName } from './ImportItem';
import { createRangeReporter, type ProgressReporter } from './progress';
import type { Track } from './Track';
import { convertActivities } from './tracks/convertActivities';
import { convertCourse } from './tracks/convertCourse';
import { isCourse } from './tracks/isCourse';
import { removePlaceholderAltitudes } from './tracks/removePlaceholderAltitudes';

/** Parsing takes most of a file's time, and the engine takes the rest. */
const PARSING_FRACTION = 0.7;
const NO_CONTENT_CODES: readonly FileErrorCode[] = ['empty', 'waypointsOnly'];

/** The list still describes an activity whose file holds nothing. */
async function readListedTracks(
  { listing, readTracks }: ActivitySource,
  reportProgress: ProgressReporter,
): Promise<Track[]> {
  if (!listing) return readTracks(reportProgress);
  try {
    return applyListing(await readTracks(reportProgress), listing);
  } catch (error) {
    if (!NO_CONTENT_CODES.includes(getErrorCode(error))) throw error;
    return applyListing([], listing);
  }
}

/**
 * Returns at least one item for source, and stores nothing. Rejects with FileError when the source
 * as a whole cannot be read.
 */
export async function readImportItems(
  source: ActivitySource,
  options: ConversionOptions,
  reportProgress: ProgressReporter,
): Promise<ImportItem[]> {
  const { fileName, listing } = source;
  if (listing && isOtherSport(listing.sport) && !options.isForced) {
    return [{ kind: 'rejected', errorCode: listing.sport, name: shortenName(listing.name) }];
  }
  const tracks = await readListedTracks(
    source,
    createRangeReporter(reportProgress, 0, PARSING_FRACTION),
  );
  if (tracks.length === 0) throw new FileError('noTrack');
  const context = { ...options, fileName, yieldControl: () => reportProgress(PARSING_FRACTION) };
  const items: ImportItem[][] = [];
  for (const fileTrack of tracks) {
    const track = { ...fileTrack, points: removePlaceholderAltitudes(fileTrack.points) };
    items.push(
      isCourse(track) ? [convertCourse(track, context)] : await convertActivities(track, context),
    );
  }
  return items.flat();
}
