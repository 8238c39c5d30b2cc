import { chromium } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { launchOptions } from '../e2e/support/chromium';

const FOLDER = 'mobile/assets/images';
const ROUNDED = 'svg { border-radius: 22.5% }';
const NO_GROUND = '#ground { display: none }';

// iOS rounds the icon itself. Android's mask may hide all but the middle 61% of its layer.
const IMAGES = {
  icon: { size: 1024, css: '' },
  'adaptive-icon': { size: 1024, css: `${NO_GROUND} svg { scale: 0.64 }` },
  splash: { size: 512, css: ROUNDED },
  'splash-dark': {
    size: 512,
    css: `${ROUNDED} #ground { fill: #1F352D } #medal { stroke: #1F352D }`,
  },
  favicon: { size: 96, css: ROUNDED },
};

const drawing = await readFile(`${FOLDER}/mark.svg`, 'utf8');
const browser = await chromium.launch(launchOptions);
const page = await browser.newPage();

for (const [name, { size, css }] of Object.entries(IMAGES)) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(
    `<style>body { margin: 0 } svg { display: block } ${css}</style>${drawing}`
  );
  await page.screenshot({ path: `${FOLDER}/${name}.png`, omitBackground: true });
}
await browser.close();
