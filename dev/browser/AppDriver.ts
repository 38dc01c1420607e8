import type { Page } from 'playwright-core';

const HOLD_DURATION_MS = 2000;
/** The app ignores a faster second press at the same position, as a double tap. */
const PRESS_INTERVAL_MS = 550;

type ControlRole = 'button' | 'radio' | 'switch' | 'tab';

/** Operates the dev entry in a browser page as a person would. */
export class AppDriver {
  /** Uncaught exceptions and console errors. */
  readonly errorMessages: string[] = [];

  constructor(readonly page: Page) {
    page.on('pageerror', (error) => this.errorMessages.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') this.errorMessages.push(message.text());
    });
  }

  async pressControl(name: string | RegExp, role: ControlRole = 'button'): Promise<void> {
    await this.page.getByRole(role, { name, exact: true }).first().click();
    await this.page.waitForTimeout(PRESS_INTERVAL_MS);
  }

  async holdButton(name: string | RegExp): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).click({ delay: HOLD_DURATION_MS });
  }

  async enterText(text: string): Promise<void> {
    await this.page.getByRole('textbox').fill(text);
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  /** Waits until the toast has appeared and gone. */
  async waitForToast(message: string): Promise<void> {
    await this.waitForText(message);
    await this.page.getByText(message).waitFor({ state: 'hidden' });
  }

  /** Goes from Pre-run to Live run. */
  async startRun(): Promise<void> {
    await this.pressControl('START');
    await this.waitForText('PAUSE');
  }

  async pressSimulatorControl(name: string, role: ControlRole = 'radio'): Promise<void> {
    await this.pressControl('Simulator');
    await this.pressControl(name, role);
    await this.pressControl('Simulator');
  }

  async simulateSeconds(secondCount: number): Promise<void> {
    await this.page.evaluate((count) => pacegeist.simulator.simulateSeconds(count), secondCount);
  }

  async saveScreenshot(path: string): Promise<void> {
    await this.page.screenshot({ path, style: '[aria-label="Simulator"] { visibility: hidden; }' });
  }
}
