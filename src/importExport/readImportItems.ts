import type { ActivitySource, Listing } from './ActivitySource';
import { FileError } from './FileError';
import { isOtherSport, type Sport } from './formats/sports';
import { type ConversionOptions, type ImportItem, shortenName } from './ImportItem';
import { createRangeReporter, type ProgressReporter } from './progress';
import type { Track } from './Track';
import { convertActivities } from './tracks/convertActivities';
import { convertCourse } from './tracks/convertCourse';
import { isCourse } from './tracks/isCourse';
import { removePlaceholderAltitudes } from './tracks/removePlaceholderAltitudes';

/** Parsing takes most of a file's time, and the engine takes the rest. */
const PARSING_FRACTION = 0.7;

/** The list has the runner's corrections, and a label that is not understood may be one. */
function resolveSport(fileSport: Sport, listedSport: Sport): Sport {
  if (listedSport === 'unknown') return fileSport === 'foot' ? 'unknown' : fileSport;
  return listedSport === 'foot' && fileSport === 'treadmill' ? fileSport : listedSport;
}

function applyListing(track: Track, listing: Listing): Track {
  return {
    ...track,
    kind: 'activity',
    name: listing.name || track.name,
    sport: resolveSport(track.sport, listing.sport),
    totals: listing.totals ?? track.totals,
    timerEvents: listing.timerEvents ?? track.timerEvents,
  };
}

/**
 * Returns at least one item for source, and stores nothing. Rejects with FileError when the source
 * as a whole cannot be read.
 */
export async function readImportItems(
  { fileName, listing, readTracks }: ActivitySource,
  options: ConversionOptions,
  reportProgress: ProgressReporter,
): Promise<ImportItem[]> {
  if (listing && isOtherSport(listing.sport) && !options.isForced) {
    return [{ kind: 'rejected', errorCode: listing.sport, name: shortenName(listing.name) }];
  }
  const tracks = await readTracks(createRangeReporter(reportProgress, 0, PARSING_FRACTION));
  if (tracks.length === 0) throw new FileError('noTrack');
  const context = { ...options, fileName, yieldControl: () => reportProgress(PARSING_FRACTION) };
  const items: ImportItem[][] = [];
  for (const fileTrack of tracks) {
    const listedTrack =
      listing && tracks.length === 1 ? applyListing(fileTrack, listing) : fileTrack;
    const track = { ...listedTrack, points: removePlaceholderAltitudes(listedTrack.points) };
    items.push(
      isCourse(track) ? [convertCourse(track, context)] : await convertActivities(track, context),
    );
  }
  return items.flat();
}
