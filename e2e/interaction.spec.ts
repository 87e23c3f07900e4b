import { createLongHistory } from '@test/fixtures/scale-entries';

import appConfig from '../app.json';

import { expect, test } from './support/fixtures';
import { PHONES } from './support/phones';

async function expectAboveTabBar(app, locator) {
  const box = await locator.boundingBox();
  const tabBarBox = await app.page.getByRole('tablist').boundingBox();
  expect(box.y + box.height).toBeLessThanOrEqual(tabBarBox.y);
}

test.beforeEach(({ app }) => app.setSafeAreaInsets(PHONES[0].insets));

test('a saved score persists across a reload', async ({ app, page }) => {
  await app.open();
  await app.scoreScale('GAD-7', [1, 1, 1, 1, 1, 1, 1], '<b>A12</b>');
  await app.pressButton('Save to history');
  await app.getText('Saved').waitFor();
  await page.goto('/');
  await expect(app.getText(/^Latest · .* · <b>A12<\/b>$/)).toBeVisible();
});

test('About shows the version from app.json', async ({ app }) => {
  await app.open('/about');
  await expect(app.getText(`Version ${appConfig.expo.version}`)).toBeVisible();
});

test('Copy writes the result to the clipboard', async ({ app, context, page }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.open('/qtc');
  await app.enterQtc('412', '75', 'Male');
  await app.pressButton('Copy');
  await app.getText('Copied').waitFor();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain('412 / √0.800 = 460.6 ms');
});

test('four taps from launch show four QTc statuses, the notice and Copy without a scroll', async ({
  app,
  page,
}) => {
  await app.open();
  await page.getByRole('tab', { name: 'QTc' }).tap();
  await app.getField('Measured QT').tap();
  await page.keyboard.type('440');
  await app.getField('Heart rate').tap();
  await page.keyboard.type('80');
  await page.getByRole('radio', { name: 'Female' }).tap();
  await expect(app.getText(/^(High risk|Prolonged)$/)).toHaveCount(4);
  await expectAboveTabBar(app, app.getButton('Copy'));
});

test('both BMI results fit without a scroll', async ({ app }) => {
  await app.open('/bmi');
  await app.fillFields({ Height: '175', Weight: '85.6', Baseline: '80' });
  await expectAboveTabBar(app, app.getText('80 × 1.07 = 85.6 kg'));
});

test('an answer scrolls the next item into view', async ({ app, page }) => {
  await app.open('/scales/PHQ9');
  await app.answerItems([1, 1, 1, 1]);
  await expect(page.getByRole('radiogroup').nth(4)).toBeInViewport({ ratio: 1 });
});

test('the footer link scrolls to a skipped item', async ({ app, page }) => {
  await app.open('/scales/PHQ9');
  await app.selectOption('0 Not at all');
  await app.pressButton('Go to item 1');
  await expect(page.getByRole('radiogroup').first()).toBeInViewport({ ratio: 1 });
});

test('dragging the picker down closes it', async ({ app, page }) => {
  await app.open('/equivalence');
  await app.pressButton('Choose a drug');
  await app.swipe(page.getByRole('heading', { name: 'Choose a drug' }), { x: 0, y: 250 });
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a list of 5,000 entries stays virtualized under an opened entry', async ({ app, page }) => {
  await app.open('/scales/PHQ9/trends', { scaleEntries: createLongHistory(5000, 200) });
  await app
    .getButton(/^Total/)
    .first()
    .click();
  await app.getButton('Delete this score').waitFor();
  expect(await page.locator('[aria-label^="Total "]').count()).toBeLessThan(100);
});

for (const path of ['/_sitemap', '/+not-found']) {
  test(`${path} shows the app's own not-found screen`, async ({ app }) => {
    await app.open(path);
    await expect(app.getText('This screen does not exist')).toBeVisible();
  });

  test(`${path} does not bypass the notice`, async ({ app }) => {
    await app.open(path, { settings: undefined });
    await expect(app.getButton('I understand')).toBeVisible();
  });
}
