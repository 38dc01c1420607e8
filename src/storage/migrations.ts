export type RecordKind = 'run' | 'route' | 'profile' | 'draft' | 'hiddenSuggestion';

type StoredRecord = Record<string, unknown>;

/** Converts records to the next format version. A kind that is not listed did not change. */
type Migration = Partial<Record<RecordKind, (record: StoredRecord) => StoredRecord>>;

const VERSION_1_PREFERENCES = [
  'units',
  'autoPause',
  'mapTiles',
  'liveStyle',
  'voiceCues',
  'haptics',
  'equippedItemId',
];
/** DELETE ALL DATA set updatedAt right after dataDeletedAt, which was no change of a setting. */
const MAX_RESET_DELAY_MS = 1000;

const FROM_VERSION_1: Migration = {
  run: (run) => ({
    ...run,
    trim: null,
    // The totals of version 1 include rides.
    areRidesKept: true,
    attemptRange: null,
    distanceRace: null,
    anyPathRace: null,
    isIndoor: false,
    isCounted: true,
    original: null,
    unlinkedRace: null,
    commands: [],
    sampleRevision: 0,
    altitudeDatum: run.sampleSource === 'phone' ? 'ellipsoid' : 'seaLevel',
  }),
  profile: (row) => {
    const { updatedAt, ...profile } = row.profile as StoredRecord;
    const resetDelayMs = Date.parse(String(updatedAt)) - Date.parse(String(profile.dataDeletedAt));
    const changedFields = resetDelayMs <= MAX_RESET_DELAY_MS ? [] : VERSION_1_PREFERENCES;
    return {
      ...row,
      profile: {
        ...profile,
        raceView: 'chase',
        mapFollowsRunner: false,
        cueInterval: 'oneUnit',
        recordOnWatch: true,
        changedAt: Object.fromEntries(changedFields.map((field) => [field, updatedAt])),
      },
    };
  },
  draft: ({ routeId, ghost, ...draft }) => ({
    ...draft,
    race: routeId === null ? null : { kind: 'route', routeId, ghost },
    commands: [],
    provisionalChunk: null,
  }),
};

/** Oldest first. A released migration never changes, so it imports no current type or default. */
const MIGRATIONS = [FROM_VERSION_1];

/** The version of both storage and the backup file. */
export const FORMAT_VERSION = MIGRATIONS.length + 1;

/** Converts a record of the given version to FORMAT_VERSION. The caller validates the result. */
export function upgradeRecord(kind: RecordKind, record: unknown, version: number): unknown {
  return MIGRATIONS.slice(version - 1).reduce(
    (upgraded, migration) => migration[kind]?.(upgraded) ?? upgraded,
    record as StoredRecord,
  );
}
