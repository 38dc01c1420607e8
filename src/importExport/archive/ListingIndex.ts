import { type ActivitySource, createFailedSource, type Listing } from '../ActivitySource';
import { FileError } from '../FileError';
import { getFileName } from '../fileNames';
import { parseTracks } from '../formats/parseTracks';
import { isOnFoot } from '../formats/sports';
import { createStepReporter, type ProgressReporter } from '../progress';
import type { Track } from '../Track';
import type { ZipEntry } from './readZipDirectory';
import { readEntryChunks } from './readZipEntry';

/** A listing with the entries that hold its recording. */
interface ListedActivity {
  listing: Listing;
  listPath: string;
  entries: ZipEntry[];
}

/** A file that the runner decompressed is still the listed one. */
function createKey(path: string): string {
  return path.replace(/\.gz$/i, '');
}

async function readEntryTracks(
  entry: ZipEntry,
  reportProgress: ProgressReporter,
): Promise<Track[]> {
  return parseTracks(await readEntryChunks(entry, () => reportProgress(0)), reportProgress);
}

/** Several entries are the parts of one track. */
async function readJoinedTracks(
  entries: readonly ZipEntry[],
  reportProgress: ProgressReporter,
): Promise<Track[]> {
  const tracks: Track[] = [];
  for (const [index, entry] of entries.entries()) {
    tracks.push(
      ...(await readEntryTracks(entry, createStepReporter(reportProgress, index, entries.length))),
    );
  }
  if (entries.length === 1 || tracks.length === 0) return tracks;
  return [{ ...tracks[0], points: tracks.flatMap(({ points }) => points) }];
}

function createSource(
  path: string,
  entries: readonly ZipEntry[],
  listing: Listing | null,
): ActivitySource {
  return {
    fileName: getFileName(path),
    listing,
    readTracks: (reportProgress) => readJoinedTracks(entries, reportProgress),
  };
}

function createSourceWithoutFile({ listing, listPath }: ListedActivity): ActivitySource {
  if (Object.values(listing.totals).every(Number.isFinite)) {
    return createSource(listPath, [], listing);
  }
  return createFailedSource(listing.name || getFileName(listPath), new FileError('invalidListRow'));
}

/** Joins the lists of one zip with its entries. */
export class ListingIndex {
  private readonly entriesByKey: ReadonlyMap<string, ZipEntry>;
  private readonly activitiesByEntry = new Map<ZipEntry, ListedActivity>();
  private readonly activitiesWithoutFile: ListedActivity[] = [];

  constructor(entries: readonly ZipEntry[]) {
    this.entriesByKey = new Map(entries.map((entry) => [createKey(entry.path), entry]));
  }

  addList(listPath: string, listings: readonly Listing[]): void {
    const directory = listPath.slice(0, listPath.lastIndexOf('/') + 1);
    for (const listing of listings) {
      const entries = listing.filePaths.flatMap(
        (path) => this.entriesByKey.get(createKey(directory + path)) ?? [],
      );
      const activity = { listing, listPath, entries };
      if (listing.filePaths.length === 0) this.activitiesWithoutFile.push(activity);
      for (const entry of entries) {
        // The legs of a triathlon can share one file, which is then imported for its run.
        if (this.activitiesByEntry.has(entry) && !isOnFoot(listing.sport)) continue;
        this.activitiesByEntry.set(entry, activity);
      }
    }
  }

  /** Returns null for a later part of an activity, which is read with the first. */
  getSource(entry: ZipEntry): ActivitySource | null {
    const { entries = [entry], listing = null } = this.activitiesByEntry.get(entry) ?? {};
    return entries[0] === entry ? createSource(entry.path, entries, listing) : null;
  }

  /** Returns the runs that exist only in a list: those on a treadmill, or typed in by hand. */
  listSourcesWithoutFile(): ActivitySource[] {
    return this.activitiesWithoutFile
      .filter(({ listing }) => isOnFoot(listing.sport) && listing.totals.distanceM !== 0)
      .map(createSourceWithoutFile);
  }
}
