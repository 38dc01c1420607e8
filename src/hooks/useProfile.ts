import { useTranslation } from 'react-i18next';
import type { Profile, Units } from '../types/profile';
import { useProfileStore, useToastStore } from './useStores';

export function useUnits(): Units {
  return useProfileStore((state) => state.profile.units);
}

/** Returns one profile field and a function that stores it. A failed write shows a toast. */
export function useSetting<Key extends keyof Profile>(
  key: Key,
): [Profile[Key], (value: Profile[Key]) => Promise<void>] {
  const { t } = useTranslation();
  const value = useProfileStore((state) => state.profile[key]);
  const updateProfile = useProfileStore((state) => state.updateProfile);
  const showError = useToastStore((state) => state.showError);

  async function setValue(newValue: Profile[Key]): Promise<void> {
    try {
      await updateProfile({ [key]: newValue });
    } catch (error) {
      showError(t('app.settingNotSaved'), error);
    }
  }

  return [value, setValue];
}
