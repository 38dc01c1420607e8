import { preferencesSchema } from '../../storage/schemas';
import type { Profile } from '../../types/profile';
import type { PortableProfile } from './backupFormat';

/** Takes each preference from backup, unless the runner changed it later on this phone. */
export function mergeProfile(profile: Profile, backup: PortableProfile): Profile {
  let merged = { ...profile, highestLevel: Math.max(profile.highestLevel, backup.highestLevel) };
  for (const field of preferencesSchema.keyof().options) {
    if ((profile.changedAt[field] ?? '') > (backup.changedAt[field] ?? '')) continue;
    const changedAt = { ...merged.changedAt, [field]: backup.changedAt[field] };
    merged = { ...merged, [field]: backup[field], changedAt };
  }
  return merged;
}
