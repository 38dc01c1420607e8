import type { Profile } from '../types/profile';

type ProfileVersion = Partial<Profile> & Pick<Profile, 'highestLevel' | 'changedAt'>;

/** Takes each field that other has, unless the runner changed it later in profile. */
export function mergeProfiles(profile: Profile, other: ProfileVersion): Profile {
  const { highestLevel, changedAt, ...fields } = other;
  let merged = { ...profile, highestLevel: Math.max(profile.highestLevel, highestLevel) };
  for (const [field, value] of Object.entries(fields)) {
    if ((profile.changedAt[field] ?? '') > (changedAt[field] ?? '')) continue;
    merged = {
      ...merged,
      [field]: value,
      changedAt: { ...merged.changedAt, [field]: changedAt[field] },
    };
  }
  return merged;
}
