import type { AppDriver } from '../AppDriver';
import { type Capture, TALL_HEIGHT } from '../captureSteps';

export async function captureScreens(app: AppDriver, capture: Capture): Promise<void> {
  await app.page.evaluate(() => {
    Object.assign(pacegeist.runtime.battery, { restriction: 'optimization' });
    Object.assign(pacegeist.runtime.healthExporter, { status: 'unavailable' });
  });
  await app.pressControl('FREE RUN');
  await capture('pre-run-battery-warning');
  await app.pressControl('Back');

  await app.pressControl('SETTINGS', 'tab');
  await capture('settings-health-unavailable', TALL_HEIGHT);
  await app.pressControl('PRIVACY STATEMENT');
  await capture('privacy', TALL_HEIGHT);
}
