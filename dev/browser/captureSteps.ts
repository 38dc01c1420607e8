import type { AppDriver } from './AppDriver';

/** A height above the viewport's shows the whole of a screen that scrolls. */
export type Capture = (name: string, height?: number) => Promise<void>;

export const TALL_HEIGHT = 2400;

export async function captureTabs(app: AppDriver, capture: Capture, suffix: string): Promise<void> {
  for (const tab of ['ROUTES', 'HISTORY', 'HOME']) {
    await app.pressControl(tab, 'tab');
    await capture(`${tab.toLowerCase()}${suffix}`);
  }
}

export async function captureHistory(
  app: AppDriver,
  capture: Capture,
  routeName: RegExp,
  suffix: string,
): Promise<void> {
  await app.waitForToast('SAMPLE DATA LOADED');
  await capture(`level-up${suffix}`);
  await app.pressControl(/^EQUIP/);
  await capture(`home${suffix}-tall`, TALL_HEIGHT);
  await captureTabs(app, capture, suffix);
  for (const [tab, name] of [
    ['ROUTES', 'route-detail'],
    ['HISTORY', 'run-detail'],
  ]) {
    await app.pressControl(tab, 'tab');
    await app.pressControl(routeName);
    await capture(`${name}${suffix}`);
    await capture(`${name}${suffix}-tall`, TALL_HEIGHT);
    await app.pressControl('Back');
  }
  await app.pressControl('HOME', 'tab');
}
