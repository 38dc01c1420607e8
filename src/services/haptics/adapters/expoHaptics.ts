import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { AppState, Vibration } from 'react-native';
import { cueOutputModule } from '../../../../modules/cue-output';
import type { HapticIntent, Haptics } from '../Haptics';

/** The intents that a runner must feel with the phone in a pocket. */
type CueIntent = Exclude<HapticIntent, 'holdProgress'>;

/** One, two and three pulses, with the pauses between them. */
const ANDROID_DURATIONS_MS: Record<CueIntent, readonly number[]> = {
  confirm: [400],
  success: [250, 150, 250],
  warning: [500, 200, 500, 200, 500],
};

const IOS_EFFECTS: Record<CueIntent, () => Promise<void>> = {
  confirm: () => impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const expoHaptics: Haptics = {
  async playEffect(intent) {
    if (intent === 'holdProgress') return impactAsync(ImpactFeedbackStyle.Light);
    if (cueOutputModule) return cueOutputModule.playVibration(ANDROID_DURATIONS_MS[intent]);
    // iOS plays haptic feedback only for the app in the foreground.
    return AppState.currentState === 'active' ? IOS_EFFECTS[intent]() : Vibration.vibrate();
  },
};
