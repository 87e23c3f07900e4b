import { SAMPLE_HISTORY } from '@test/fixtures/scale-entries';

import { expect, test } from './support/fixtures';

const PHQ9_TOTAL_12 = [2, 1, 2, 2, 1, 1, 1, 1, 1];
const GAD7_TOTAL_16 = [3, 3, 2, 2, 2, 2, 2];

test('check 1: a fresh install shows the notice, then two cards without history', async ({ app }) => {
  await app.open('/', { settings: undefined });
  await app.pressButton('I understand');
  await expect(app.getText('No history')).toHaveCount(2);
});

test('check 2: Score needs all nine items, and 12 is moderate', async ({ app }) => {
  await app.open('/scales/PHQ9');
  await app.answerItems(PHQ9_TOTAL_12.slice(0, 8));
  await expect(app.getButton('Score')).toBeDisabled();
  await app.selectOption('1 Several days');
  await app.pressButton('Score');
  await expect(app.page.getByRole('heading', { name: 'Moderate', exact: true })).toBeVisible();
});

test('check 3: a positive item 9 shows the banner', async ({ app }) => {
  await app.open();
  await app.scoreScale('PHQ-9', [0, 0, 0, 0, 0, 0, 0, 0, 1]);
  await expect(app.getText('Item 9 positive — assess safety per your protocol.')).toBeInViewport();
});

test('check 4: a saved GAD-7 of 16 is listed as severe until it is swiped and confirmed', async ({ app }) => {
  await app.open();
  await app.scoreScale('GAD-7', GAD7_TOTAL_16);
  await app.pressButton('Save to history');
  await app.selectTab('Scales');
  await app.getButton('Trends').last().click();
  await app.swipe(app.getButton(/^Total 16, Severe/), { x: -120, y: 0 });
  await app.pressButton('Delete');
  await app.page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(app.getText('No saved scores yet.')).toBeVisible();
});

test('check 5: QT 400 at 75 bpm gives four normal values with arithmetic', async ({ app }) => {
  await app.open('/qtc');
  await app.enterQtc('400', '75', 'Male');
  await expect(app.getText(/^400 .* ms$/)).toContainText(['= 447.2', '= 430.9', '= 430.8', '= 426.3']);
  await expect(app.getText('Normal')).toHaveCount(4);
});

for (const [heartRate, values, highRiskCount] of [
  ['90', ['538.9', '503.7'], 2],
  ['80', ['508.1', '484.3'], 1],
]) {
  test(`check 6: QT 440 at ${heartRate} bpm raises the formula-choice notice`, async ({ app }) => {
    await app.open('/qtc');
    await app.enterQtc('440', heartRate, 'Female');
    await expect(app.getText(/^440 .* ms$/)).toContainText(values);
    await expect(app.getText('High risk')).toHaveCount(highRiskCount);
    await expect(app.getText('Formula choice changes classification')).toBeVisible();
  });
}

test('check 7: a drug without a reference shows "No data" and no number', async ({ app }) => {
  await app.open('/equivalence');
  await app.addDrug('Melperone');
  await app.fillFields({ 'Daily dose': '100' });
  await expect(app.getText('No data')).toBeVisible();
  await expect(app.getText(/^[\d.]+$/)).toHaveCount(0);
});

test('check 8: 5 ft 9 in and 154 lb is 22.7, normal', async ({ app }) => {
  await app.open('/bmi');
  await app.selectOption('Imperial');
  await app.fillFields({ 'Height, feet': '5', 'Height, inches': '9', Weight: '154' });
  await expect(app.getText('69.85 kg / (1.7526 m)² ≈ 22.7')).toBeVisible();
  await expect(app.getText('Normal')).toBeVisible();
});

for (const [weight, percent, chipCount] of [
  ['75', '+7.1%', 1],
  ['74.8', '+6.9%', 0],
]) {
  test(`check 9: 70 to ${weight} kg is ${percent} with ${chipCount} chips`, async ({ app }) => {
    await app.open('/bmi');
    await app.fillFields({ Baseline: '70', Weight: weight });
    await expect(app.getText(percent)).toBeVisible();
    await expect(app.getText('≥7% clinically significant')).toHaveCount(chipCount);
  });
}

test('check 10: all four calculators and history work with the network off', async ({ app, context }) => {
  await app.open();
  await app.page.waitForLoadState('networkidle');
  await context.setOffline(true);

  await app.scoreScale('GAD-7', GAD7_TOTAL_16);
  await app.pressButton('Save to history');
  await app.selectTab('Scales');
  await app.getButton('Trends').last().click();
  await expect(app.getButton(/^Total 16/)).toBeVisible();

  await app.selectTab('QTc');
  await app.enterQtc('400', '75', 'Male');
  await expect(app.getText('447.2')).toBeVisible();

  await app.selectTab('Equivalence');
  await app.addDrug('Quetiapine');
  await app.fillFields({ 'Daily dose': '300' });
  await expect(app.getText('300 ÷ 125 × 100 = 240')).toBeVisible();

  await app.selectTab('BMI');
  await app.fillFields({ Height: '160', Weight: '64' });
  await expect(app.getText('25.0')).toBeVisible();
});

test('check 11: a shared PHQ-9 has the score, formula and citations, and no label', async ({ app, page }) => {
  await app.open();
  await page.evaluate(() => {
    navigator.share = async ({ text }) => {
      window.sharedText = text;
    };
  });
  await app.scoreScale('PHQ-9', PHQ9_TOTAL_12, 'Room 7');
  await app.pressButton('Share');
  const sharedText = await page.evaluate(() => window.sharedText);
  expect(sharedText).toMatch(/Total 12 of 27[^]*Sum of items[^]*Kroenke K/);
  expect(sharedText).not.toContain('Room 7');
});

test('check 12: deleting all history empties both cards', async ({ app }) => {
  await app.open('/', { scaleEntries: SAMPLE_HISTORY });
  await app.selectTab('About');
  await app.pressButton('Delete all history');
  await app.pressButton('Delete all');
  await app.selectTab('Scales');
  await expect(app.getText('No history')).toHaveCount(2);
});
