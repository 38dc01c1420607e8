import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type Browser, chromium, type ViewportSize } from 'playwright-core';
import { AppDriver } from './AppDriver';

/** The browser answers requests to this origin from the exported files, so no server is needed. */
const APP_ORIGIN = 'http://localhost';

export type OpenApp = (viewport: ViewportSize) => Promise<AppDriver>;

export function launchChromium(): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  return chromium.launch({ executablePath });
}

/** Opens a fresh install of the dev entry that was exported to bundleDirectory. */
export async function openApp(
  browser: Browser,
  bundleDirectory: string,
  viewport: ViewportSize,
): Promise<AppDriver> {
  const page = await browser.newPage({ viewport, reducedMotion: 'reduce' });
  await page.route(`${APP_ORIGIN}/**`, (route) => {
    const { pathname } = new URL(route.request().url());
    return route.fulfill({ path: join(bundleDirectory, decodeURIComponent(pathname)) });
  });
  const driver = new AppDriver(page);
  await page.goto(`${APP_ORIGIN}/index.html`);
  return driver;
}

/** Bundles the dev entry for the browser and runs task against it in Chromium. */
export async function runInBrowser(task: (open: OpenApp) => Promise<void>): Promise<void> {
  const bundleDirectory = mkdtempSync(join(tmpdir(), 'pacegeist-web-'));
  const browser = await launchChromium();
  try {
    const exportArguments = ['export', '--platform', 'web', '--output-dir', bundleDirectory];
    execFileSync('npx', ['expo', ...exportArguments, '--no-minify'], {
      cwd: 'dev',
      stdio: 'inherit',
    });
    await task((viewport) => openApp(browser, bundleDirectory, viewport));
  } finally {
    await browser.close();
    rmSync(bundleDirectory, { recursive: true });
  }
}
