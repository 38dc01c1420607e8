import { isTrackFit } from '../formats/decodeFit';
import { decodeHeader, identifyFormat } from '../formats/identifyFormat';
import type { ZipEntry } from './readZipDirectory';
import { readEntryHeader } from './readZipEntry';

/** The order is the one in which entries are read, since a list describes the files after it. */
const PATH_PATTERNS = [
  ['stravaList', /(^|\/)activities\.csv$/i],
  ['runkeeperList', /(^|\/)cardioActivities\.csv$/i],
  // Apple Health translates the name of export.xml.
  ['text', /\.(xml|txt)$/i],
  ['fit', /\.fit$/i],
  ['activity', /\.(gpx|tcx|(gpx|tcx|fit)\.gz)$/i],
  ['zip', /\.zip$/i],
] as const;
/** Such as the resource forks that macOS adds, which have the extension of their file. */
const HIDDEN_FILE_PATTERN = /(^|\/)\.[^/]*$/;
const ACTIVITY_ROOT_PATTERN = /<(\w+:)?(gpx|TrainingCenterDatabase)\b/;
const HEALTH_ROOT_PATTERN = /<(!DOCTYPE )?HealthData\b/;

type PathKind = (typeof PATH_PATTERNS)[number][0];
type EntryKind = Exclude<PathKind, 'text' | 'fit'> | 'healthList' | 'unrelated';

export interface Candidate extends ZipEntry {
  pathKind: PathKind;
}

/** Selects by name the files that can hold activities. No byte of the others is ever read. */
export function selectCandidates(entries: readonly ZipEntry[]): Candidate[] {
  const visibleEntries = entries.filter(({ path }) => !HIDDEN_FILE_PATTERN.test(path));
  return PATH_PATTERNS.flatMap(([pathKind, pattern]) =>
    visibleEntries
      .filter(({ path }) => pattern.test(path))
      .map((entry) => ({ ...entry, pathKind })),
  );
}

/** Reads the start of a candidate whose name does not tell what it is. */
export async function identifyEntry(entry: Candidate): Promise<EntryKind> {
  if (entry.pathKind !== 'fit' && entry.pathKind !== 'text') return entry.pathKind;
  const header = await readEntryHeader(entry);
  if (identifyFormat(header) === 'fit') {
    return (await isTrackFit(header)) ? 'activity' : 'unrelated';
  }
  const text = decodeHeader(header);
  if (entry.pathKind === 'fit' || ACTIVITY_ROOT_PATTERN.test(text)) return 'activity';
  return HEALTH_ROOT_PATTERN.test(text) ? 'healthList' : 'unrelated';
}
