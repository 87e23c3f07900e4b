import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './support/fixtures';
import { emulateDoubleTextSize, listHorizontalOverflows, listSmallTouchTargets } from './support/layout';
import { COLOR_SCHEMES, PHONES } from './support/phones';
import { enterScreenState, SCREEN_STATES } from './support/screen-states';

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

// A fade in progress would lower the measured contrast.
test.use({ reducedMotion: 'reduce' });

for (const state of SCREEN_STATES) {
  for (const colorScheme of COLOR_SCHEMES) {
    test(`${state.name} has no accessibility or layout defect in ${colorScheme} at either width`, async ({
      app,
      page,
    }) => {
      await page.emulateMedia({ colorScheme });
      await enterScreenState(app, state);
      for (const { viewport } of PHONES) {
        await page.setViewportSize(viewport);
        const defects = {
          violations: await listSeriousViolations(page),
          overflows: await listHorizontalOverflows(page),
          smallTargets: await listSmallTouchTargets(page),
        };
        expect(defects, `width ${viewport.width}`).toEqual({
          violations: [],
          overflows: [],
          smallTargets: [],
        });
      }
    });
  }

  test(`${state.name} does not overflow with doubled text at width 320`, async ({ app, page }) => {
    await page.setViewportSize(PHONES[1].viewport);
    await enterScreenState(app, state);
    await emulateDoubleTextSize(page);
    expect(await listHorizontalOverflows(page)).toEqual([]);
  });
}
