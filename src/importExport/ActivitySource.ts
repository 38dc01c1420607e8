import type { ProgressReporter } from './progress';
import type { ActivityTotals, Track } from './Track';

/** What an export's own list says about one activity. */
export interface Listing extends Pick<Track, 'name' | 'sport' | 'timerEvents'> {
  /** Relative to the list. Empty for an activity that has no file. */
  filePaths: string[];
  totals: ActivityTotals;
  /** Strava lists an activity as it was cropped, and exports the whole recording. */
  canBeCropped: boolean;
}

/** A picked file, an entry of a zip, or a listed activity without a file. */
export interface ActivitySource {
  fileName: string;
  listing: Listing | null;
  /** Can be called again. Rejects with FileError when the source cannot be read. */
  readTracks: (reportProgress: ProgressReporter) => Promise<Track[]>;
}

export type SourceVisitor = (
  source: ActivitySource,
  reportProgress: ProgressReporter,
) => Promise<void>;

/** Lets a file that could not be opened be reported like one that could not be parsed. */
export function createFailedSource(fileName: string, error: unknown): ActivitySource {
  const readTracks = (): never => {
    throw error;
  };
  return { fileName, listing: null, readTracks };
}
