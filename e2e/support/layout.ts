import type { Page } from '@playwright/test';

import { SPACING, TEXT_SIZES } from '@/ui/theme/tokens';

const MAX_VIEWPORT_HEIGHT = 3000;

/** The app scrolls inside its own views, so a full-page screenshot needs a taller viewport. */
export async function growViewportToContent(page: Page) {
  const hiddenHeight = await page.evaluate(() =>
    Math.max(
      ...[...document.querySelectorAll('div')].map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width, height: Math.min(height + hiddenHeight, MAX_VIEWPORT_HEIGHT) });
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

/** The browser has no system text size. This doubles each size up to the limit that the app sets for it on a phone. */
export async function emulateDoubleTextSize(page: Page) {
  const multipliers = { tab: 1.2, title: 1.4 };
  const rules = Object.entries(TEXT_SIZES).map(([name, { fontSize, lineHeight }]) => {
    const multiplier = multipliers[name] ?? 2;
    return `.text-${name} { font-size: ${fontSize * multiplier}px; line-height: ${lineHeight * multiplier}px }`;
  });
  rules.push(`input { font-size: ${TEXT_SIZES.field.fontSize * 2}px !important }`);
  await page.addStyleTag({ content: rules.join('\n') });
}

/** Lists the texts, inputs and graphics that extend past the side of the screen or of their card. */
export function listHorizontalOverflows(page: Page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('[dir], input, svg')]
      .filter((element) => {
        const box = element.getBoundingClientRect();
        const card = element.parentElement?.closest('.rounded-card, .rounded-hero')?.getBoundingClientRect();
        const isOutsideCard = card !== undefined && (box.left < card.left - 1 || box.right > card.right + 1);
        return box.width > 0 && (isOutsideCard || box.right > window.innerWidth + 1);
      })
      .filter((element) => !element.closest('[role="tab"]'))
      .map((element) => element.textContent || element.outerHTML.slice(0, 80)),
  );
}

export function listSmallTouchTargets(page: Page) {
  return page.evaluate(
    (minimumSize) =>
      [...document.querySelectorAll('[role="button"], [role="radio"], [role="tab"], [role="switch"], input')]
        .filter(
          ({ offsetWidth, offsetHeight }) =>
            offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < minimumSize,
        )
        .map((element) => element.ariaLabel ?? element.textContent),
    SPACING.target,
  );
}
