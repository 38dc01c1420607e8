import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '../services/clock/Clock';
import type { DeviceLocale } from '../services/locale/DeviceLocale';
import type { Database } from '../storage/Database';
import type { Profile } from '../types/profile';
import { createTimestamp, createUpdatedAt } from '../utils/timestamps';

const PROFILE_ID = 'runner';

interface LevelUp {
  previousLevel: number;
  level: number;
}

interface ProfileState {
  profile: Profile;
  /** A rise of highestLevel that the runner has not seen yet. */
  levelUp: LevelUp | null;
  /** For the layers below the stores. */
  getProfile: () => Profile;
  /** Reads the profile from the loaded database. */
  refreshProfile: () => void;
  /** Dates the changes unless they include changedAt. A failed write rejects and changes nothing. */
  updateProfile: (changes: Partial<Profile>) => Promise<void>;
  raiseHighestLevel: (level: number) => Promise<void>;
  dismissLevelUp: () => void;
  resetProfile: () => Promise<void>;
}

export type ProfileStore = StoreApi<ProfileState>;

interface ProfileDependencies {
  database: Database;
  clock: Clock;
  locale: DeviceLocale;
}

function createDefaultProfile(locale: DeviceLocale): Profile {
  return {
    units: locale.getUnits(),
    autoPause: true,
    mapTiles: true,
    raceView: 'chase',
    mapFollowsRunner: false,
    liveStyle: 'strip',
    voiceCues: true,
    cueInterval: 'oneUnit',
    haptics: true,
    recordOnWatch: true,
    healthExport: false,
    heartRateDevice: null,
    equippedItemId: null,
    highestLevel: 1,
    dataDeletedAt: null,
    changedAt: {},
  };
}

export function createProfileStore({ database, clock, locale }: ProfileDependencies): ProfileStore {
  const mutex = new Mutex();

  function isProfileUnreadable(): boolean {
    return database.profiles.loadErrors.length > 0 && !database.profiles.get(PROFILE_ID);
  }

  return createStore((set, get) => {
    async function writeProfile(changes: Partial<Profile>): Promise<void> {
      const profile = { ...get().profile, ...changes };
      await database.profiles.put({ id: PROFILE_ID, profile });
      set({ profile });
    }

    function updateProfile(changes: Partial<Profile>): Promise<void> {
      const changedAt = { ...get().profile.changedAt };
      for (const field of Object.keys(changes)) {
        changedAt[field] = createUpdatedAt(clock.now(), changedAt[field]);
      }
      return writeProfile({ changedAt, ...changes });
    }

    return {
      profile: createDefaultProfile(locale),
      levelUp: null,
      getProfile: () => get().profile,
      refreshProfile: () => {
        // Map tiles contact Google, which the unreadable profile may have forbidden.
        const fallback = { ...get().profile, mapTiles: !isProfileUnreadable() };
        set({ profile: database.profiles.get(PROFILE_ID)?.profile ?? fallback });
      },
      updateProfile: (changes) => mutex.runExclusive(() => updateProfile(changes)),
      raiseHighestLevel: (level) =>
        mutex.runExclusive(async () => {
          const { highestLevel } = get().profile;
          // Only a change by the runner may replace an unreadable profile with the defaults.
          if (level <= highestLevel || isProfileUnreadable()) return;
          await writeProfile({ highestLevel: level });
          set({ levelUp: { previousLevel: get().levelUp?.previousLevel ?? highestLevel, level } });
        }),
      dismissLevelUp: () => set({ levelUp: null }),
      resetProfile: async () => {
        const dataDeletedAt = createTimestamp(clock.now());
        await get().updateProfile({ ...createDefaultProfile(locale), dataDeletedAt });
        // Also empties any unreadable page that holds an earlier profile.
        await database.profiles.replacePages((rows) =>
          rows.map((row) => ({ ...row, profile: get().profile })),
        );
        set({ levelUp: null });
      },
    };
  });
}
