import type { AppDriver } from '../AppDriver';
import { type Capture, captureHistory } from '../captureSteps';

export async function captureScreens(app: AppDriver, capture: Capture): Promise<void> {
  await app.pressSimulatorControl('LOAD 100 KM RUNS', 'button');
  await captureHistory(app, capture, /Twenty-One/, '-extreme');
  await app.pressControl('RACE GHOST');
  await app.pressControl(/Twenty-One/);
  await capture('pre-run-extreme');
  await app.pressSimulatorControl('6:30');
  await app.startRun();
  await app.simulateSeconds(10 * 3600);
  await app.pressSimulatorControl('OFF COURSE');
  await app.simulateSeconds(30);
  await capture('live-run-extreme');
  await app.holdButton('FINISH');
  await capture('finish-extreme');
}
