import type { AppDriver } from '../AppDriver';
import { type Capture, captureTabs } from '../captureSteps';

export async function captureScreens(app: AppDriver, capture: Capture): Promise<void> {
  await captureTabs(app, capture, '-empty');

  await app.pressSimulatorControl('DENIED');
  await app.pressControl('FREE RUN');
  await capture('pre-run-denied');
  await app.pressControl('Back');

  await app.pressSimulatorControl('WHILE USING');
  await app.pressControl('BUILD ROUTE');
  await capture('pre-run-build');
  await app.startRun();
  await capture('live-run-empty');
  await app.simulateSeconds(400);
  await capture('live-run-auto-paused');

  await app.page.reload();
  await app.waitForText('RUN INTERRUPTED');
  await capture('recovery');
  await app.pressControl('SAVE');
  await capture('finish-build');
}
