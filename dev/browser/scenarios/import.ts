import type { AppDriver } from '../AppDriver';
import { type Capture, TALL_HEIGHT } from '../captureSteps';

export async function captureScreens(app: AppDriver, capture: Capture): Promise<void> {
  await app.pressControl('SETTINGS', 'tab');
  await app.pressControl('IMPORT');
  await capture('import');
  await app.pressControl('CHOOSE FILES');
  await app.waitForText('NEW RUNS');
  await capture('import-result');
  await capture('import-result-tall', TALL_HEIGHT);
}
