import type { AppDriver } from '../AppDriver';
import { type Capture, TALL_HEIGHT } from '../captureSteps';

/** The browser records 780 runs. */
const LOAD_TIMEOUT_MS = 300_000;

export async function captureScreens(app: AppDriver, capture: Capture): Promise<void> {
  app.page.setDefaultTimeout(LOAD_TIMEOUT_MS);
  await app.pressSimulatorControl('LOAD 5 YEARS', 'button');
  await app.waitForText(/^780$/);
  await app.pressControl(/^EQUIP/);
  for (const period of ['MONTHS', 'YEARS']) {
    await app.pressControl(period, 'radio');
    await capture(`home-${period.toLowerCase()}`);
  }

  await app.pressControl('HISTORY', 'tab');
  await app.pressControl('JUMP TO YEAR');
  await capture('history-years');
  await app.pressControl(String(new Date().getFullYear() - 2));
  await capture('history-earlier-year');

  await app.pressControl('ROUTES', 'tab');
  await app.pressControl(/Lake 5K/);
  await capture('route-detail-many-attempts-tall', TALL_HEIGHT);
}
