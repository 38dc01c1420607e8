import type { AppDriver } from '../AppDriver';
import { type Capture, TALL_HEIGHT } from '../captureSteps';

export async function captureScreens(app: AppDriver, capture: Capture): Promise<void> {
  await app.pressControl('SETTINGS', 'tab');
  await app.pressControl('PRIVACY STATEMENT');
  await capture('privacy', TALL_HEIGHT);
}
