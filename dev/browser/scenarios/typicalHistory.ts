import type { AppDriver } from '../AppDriver';
import { type Capture, captureHistory, TALL_HEIGHT } from '../captureSteps';

export async function captureScreens(app: AppDriver, capture: Capture): Promise<void> {
  await app.pressControl('SETTINGS', 'tab');
  await app.pressControl(/Scan for/);
  await app.pressControl(/Simulated strap/i);
  await app.pressControl('HOME', 'tab');
  await app.pressSimulatorControl('LOAD 14 WEEKS', 'button');
  await captureHistory(app, capture, /Lake 5K/, '');
  await app.pressControl(/Show level/);
  await capture('level');
  await capture('level-tall', TALL_HEIGHT);
  await app.pressControl('Back');

  await app.pressControl('RACE GHOST');
  await app.pressControl(/Lake 5K/);
  await app.waitForText('GPS GOOD');
  await capture('pre-run');
  await app.pressControl('TARGET', 'radio');
  await capture('pre-run-target');
  await app.pressControl('CANCEL');
  await app.pressSimulatorControl('5:30');
  await app.startRun();
  await app.simulateSeconds(240);
  await app.pressSimulatorControl('4:30');
  await app.simulateSeconds(695);
  // The step counter answers asynchronously, so cadence needs a second batch.
  await app.simulateSeconds(5);
  await capture('live-run');
  await app.simulateSeconds(600);
  await capture('live-run-complete');
  await app.holdButton('FINISH');
  await capture('finish');
}
