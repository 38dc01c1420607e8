import type { AppDriver } from '../AppDriver';
import type { Capture } from '../captureSteps';

/** The step counter answers asynchronously, so cadence needs a second batch. */
async function runAtPace(app: AppDriver, pace: string, secondCount: number): Promise<void> {
  await app.pressSimulatorControl(pace);
  await app.simulateSeconds(secondCount - 5);
  await app.simulateSeconds(5);
}

export async function captureScreens(app: AppDriver, capture: Capture): Promise<void> {
  await app.pressSimulatorControl('LOAD 14 WEEKS', 'button');
  await app.waitForToast('SAMPLE DATA LOADED');
  await app.pressControl(/^EQUIP/);
  await app.pressControl('RACE GHOST');
  await app.pressControl(/Lake 5K/);
  await app.startRun();
  await capture('race-to-start');
  await runAtPace(app, '5:30', 50);
  await capture('race-behind');
  await runAtPace(app, '4:30', 800);
  await capture('race-ahead');
  await app.pressControl('MAP', 'radio');
  await capture('race-map');

  await app.pressControl('FOLLOW', 'radio');
  await app.pressSimulatorControl('OFF COURSE');
  await app.simulateSeconds(40);
  await capture('race-off-course-map');
  await app.pressControl('CHASE', 'radio');
  await app.pressSimulatorControl('STAND');
  await app.simulateSeconds(15);
  await capture('race-off-course');

  await app.pressSimulatorControl('RUN');
  await runAtPace(app, '4:30', 470);
  await capture('race-flag');
  await app.simulateSeconds(90);
  await capture('race-new-best');
}
