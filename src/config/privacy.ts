import Constants from 'expo-constants';

/** Opens the privacy statement. modules/intent-links converts Health Connect's intents to it. */
export const PRIVACY_LINK = 'pacegeist://privacy';

/** The part of `extra` in app.config.ts that comes from PRIVACY_POLICY_URL. */
export interface PrivacyExtra {
  privacyPolicyUrl?: string;
}

export function getPrivacyPolicyUrl(): string | null {
  const extra: PrivacyExtra | undefined = Constants.expoConfig?.extra;
  return extra?.privacyPolicyUrl ?? null;
}
