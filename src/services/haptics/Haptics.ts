export type HapticIntent = 'holdProgress' | 'confirm' | 'success' | 'warning';

export interface Haptics {
  playEffect(intent: HapticIntent): Promise<void>;
}
