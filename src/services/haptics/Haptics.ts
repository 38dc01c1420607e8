export type HapticIntent = 'holdProgress' | 'confirm' | 'success' | 'warning';

export interface Haptics {
  play(intent: HapticIntent): Promise<void>;
}
