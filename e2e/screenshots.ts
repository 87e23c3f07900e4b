import { test } from './support/fixtures';
import { emulateDoubleTextSize, growViewportToContent } from './support/layout';
import { COLOR_SCHEMES, PHONES } from './support/phones';
import { enterScreenState, SCREEN_STATES } from './support/screen-states';

const VARIANTS = [
  ...PHONES.flatMap((phone) =>
    COLOR_SCHEMES.map((colorScheme) => ({ ...phone, colorScheme, isTextDoubled: false })),
  ),
  { ...PHONES[1], colorScheme: 'light', isTextDoubled: true },
];

for (const { viewport, insets, colorScheme, isTextDoubled } of VARIANTS) {
  const variantName = `${viewport.width}-${isTextDoubled ? 'large-text' : colorScheme}`;

  test.describe(variantName, () => {
    test.use({ viewport, colorScheme, reducedMotion: 'reduce' });

    for (const state of SCREEN_STATES) {
      test(state.name, async ({ app, page }) => {
        await app.setSafeAreaInsets(insets);
        await enterScreenState(app, state);
        if (isTextDoubled) await emulateDoubleTextSize(page);
        await page.screenshot({ path: `screenshots/${variantName}/${state.name}.png` });
        await growViewportToContent(page);
        await page.screenshot({ path: `screenshots/${variantName}/full-length/${state.name}.png` });
      });
    }
  });
}
