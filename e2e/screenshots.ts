import { test } from './support/fixtures';
import { COLOR_SCHEMES, PHONES } from './support/phones';
import { enterScreenState, SCREEN_STATES } from './support/screen-states';
import { growViewportToContent } from './support/layout';

test.use({ reducedMotion: 'reduce' });

for (const { viewport, insets } of PHONES) {
  for (const colorScheme of COLOR_SCHEMES) {
    test.describe(`${viewport.width} ${colorScheme}`, () => {
      test.use({ viewport, colorScheme });
      const outputDirectory = `screenshots/${viewport.width}-${colorScheme}`;

      for (const state of SCREEN_STATES) {
        test(state.name, async ({ app, page }) => {
          await app.setSafeAreaInsets(insets);
          await enterScreenState(app, state);
          await page.screenshot({ path: `${outputDirectory}/${state.name}.png` });
          await growViewportToContent(page);
          await page.screenshot({ path: `${outputDirectory}/full-length/${state.name}.png` });
        });
      }
    });
  }
}
