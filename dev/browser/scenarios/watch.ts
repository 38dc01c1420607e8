import type { AppDriver } from '../AppDriver';
import { type Capture, TALL_HEIGHT } from '../captureSteps';

export async function captureScreens(app: AppDriver, capture: Capture): Promise<void> {
  await app.pressSimulatorControl('REACHABLE');
  await app.pressControl('SETTINGS', 'tab');
  await capture('watch-settings', TALL_HEIGHT);
  await app.pressControl('HOME', 'tab');

  await app.pressSimulatorControl('START ON WATCH', 'button');
  await app.simulateSeconds(200);
  await capture('home-watch-run');
  await app.pressControl('RUN IN PROGRESS ON WATCH');
  await capture('watch-run');

  await app.pressSimulatorControl('UNREACHABLE');
  await app.simulateSeconds(15);
  await capture('watch-run-link-lost');
  await app.pressControl('Back');
  await capture('home-watch-out-of-range');

  await app.pressSimulatorControl('REACHABLE');
  await app.pressSimulatorControl('FINISH ON WATCH', 'button');
  await capture('home-watch-unsaved');
  await app.pressSimulatorControl('DISCARD ON WATCH', 'button');

  await app.pressControl('FREE RUN');
  await app.startRun();
  await app.simulateSeconds(60);
  await app.holdButton('FINISH');
  await app.pressControl('DISCARD');
  await capture('watch-discard');
}
