import { expect, type Locator, type Page } from '@playwright/test';

import { ACCEPTED_SETTINGS } from '@test/fixtures/settings';

/** Operates the web export by role and accessible name. */
export class AppDriver {
  constructor(readonly page: Page) {}

  /** Seeds storage on the first load only, so that a reload reads what the app wrote. */
  async open(path = '/', storedValues: Record<string, unknown> = {}): Promise<void> {
    const values = Object.entries({ settings: ACCEPTED_SETTINGS, ...storedValues }).filter(
      ([, value]) => value !== undefined,
    );
    await this.page.addInitScript((entries) => {
      if (sessionStorage.isSeeded) return;
      sessionStorage.isSeeded = true;
      for (const [key, value] of entries) localStorage[key] = JSON.stringify(value);
    }, values);
    await this.page.goto(path);
    await this.page.getByRole('heading').first().waitFor();
  }

  /** Emulates the status bar and the home indicator. */
  async setSafeAreaInsets(insets: { top: number; bottom: number }): Promise<void> {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }

  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string): Locator {
    return this.page.getByRole('textbox', { name: new RegExp(`^${name}`) });
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  async selectTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  async selectOption(name: string): Promise<void> {
    await this.page.getByRole('radio', { name, exact: true }).last().click();
  }

  async fillFields(textByName: Record<string, string>): Promise<void> {
    for (const [name, text] of Object.entries(textByName)) await this.getField(name).last().fill(text);
  }

  async enterQtc(qt: string, heartRate: string, sex: string): Promise<void> {
    await this.fillFields({ 'Measured QT': qt, 'Heart rate': heartRate });
    await this.selectOption(sex);
  }

  async answerItems(scores: number[]): Promise<void> {
    for (const [itemIndex, score] of scores.entries()) {
      await this.page.getByRole('radiogroup').nth(itemIndex).getByRole('radio').nth(score).click();
    }
  }

  async scoreScale(scaleName: string, scores: number[], label = ''): Promise<void> {
    await this.pressButton(`Start ${scaleName}`);
    await this.answerItems(scores);
    await this.fillFields({ Label: label });
    await this.pressButton('Score');
  }

  /** Adds the first search result for query to the regimen. */
  async addDrug(query: string): Promise<void> {
    await this.pressButton(/Choose a drug|Add another drug/);
    await this.fillFields({ 'Search drugs': query });
    await this.page.getByRole('dialog').getByRole('button', { name: query }).first().click();
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }

  /** Sends real touch events, which Playwright's own API offers only for taps. */
  async swipe(target: Locator, distance: { x: number; y: number }): Promise<void> {
    await target.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    const box = await target.boundingBox();
    if (!box) throw new Error(`target must be visible, received ${target}`);

    const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
    for (let step = 1; step <= 10; step += 1) {
      const point = { x: start.x + (distance.x * step) / 10, y: start.y + (distance.y * step) / 10 };
      await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  async failStorageWrites(): Promise<void> {
    await this.page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new Error('Simulated failure of setItem');
      };
    });
  }
}
