import type { AppDriver } from '../AppDriver';
import { type Capture, TALL_HEIGHT } from '../captureSteps';

export async function captureScreens(app: AppDriver, capture: Capture): Promise<void> {
  await app.pressSimulatorControl('REACHABLE');
  await app.pressControl('SETTINGS', 'tab');
  await capture('settings');
  await capture('settings-tall', TALL_HEIGHT);
  await app.pressControl('DELETE ALL DATA');
  await capture('delete-all-data');
  await app.pressControl('CANCEL');
}
