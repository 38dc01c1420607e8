import type { PermissionStatus } from '../../src/types/permission';

/** A system permission that prompts once. */
export class FakePermission {
  status: PermissionStatus = 'undetermined';
  /** What the runner chooses at the prompt. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  promptCount = 0;
  openSettingsCount = 0;

  async requestPermission(): Promise<PermissionStatus> {
    if (this.status === 'undetermined') {
      this.promptCount += 1;
      this.status = this.promptAnswer;
    }
    return this.status;
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }
}
