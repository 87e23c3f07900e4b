import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from './chromium';

const SIZE_PX = 1024;

// Android masks an adaptive icon to the central two thirds of its canvas.
const ADAPTIVE_CSS = 'rect { display: none } svg { scale: 0.62 }';

/** The CSS that derives each image from assets/logo.svg. */
const CSS_BY_FILE_NAME = {
  'icon.png': 'rect { rx: 0 }',
  'adaptive-icon.png': ADAPTIVE_CSS,
  'monochrome-icon.png': `${ADAPTIVE_CSS} circle { fill: white }`,
  'splash-icon.png': '',
};

async function renderIcons(): Promise<void> {
  const logo = readFileSync('assets/logo.svg', 'utf8');
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
  for (const [fileName, css] of Object.entries(CSS_BY_FILE_NAME)) {
    await page.setContent(`<style>body { margin: 0 } svg { display: block } ${css}</style>${logo}`);
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
