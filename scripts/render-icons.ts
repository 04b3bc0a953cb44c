import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { getChromiumLaunchOptions } from '../e2e/support/chromium';
import { BRAND_MARK } from '../src/constants/brand-mark';

interface IconStyle {
  /** The fraction of the image's width that the mark's view box covers. */
  scale: number;
  background: string;
  markerColor: string;
}

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets');
const { colors, marker, passPath, runPath, strokeWidth, viewBox } = BRAND_MARK;
const DEFAULT_STYLE = { scale: 0.7, background: colors.background, markerColor: colors.marker };

const ICONS = [
  { fileName: 'icon.png', size: 1024, ...DEFAULT_STYLE },
  // Android masks everything outside the central circle of 66/108 of the width.
  { fileName: 'adaptive-icon.png', size: 1024, ...DEFAULT_STYLE, scale: 0.48, background: 'none' },
  { fileName: 'splash-icon.png', size: 1024, ...DEFAULT_STYLE, background: 'none' },
  {
    fileName: 'notification-icon.png',
    size: 96,
    scale: 1,
    background: 'none',
    markerColor: colors.line,
  },
];

function createSvg({ scale, background, markerColor }: IconStyle): string {
  const offset = Math.round(50 * (1 - scale));
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">
  <rect width="100%" height="100%" fill="${background}"/>
  <g transform="translate(${offset} ${offset}) scale(${scale})" fill="none" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round">
    <circle cx="${marker.cx}" cy="${marker.cy}" r="${marker.r}" stroke="${markerColor}"/>
    <path d="${runPath}${passPath}" stroke="${colors.line}"/>
  </g>
</svg>
`;
}

async function renderIcons(): Promise<void> {
  await writeFile(path.join(OUTPUT_DIRECTORY, 'mark.svg'), createSvg(DEFAULT_STYLE));
  const browser = await chromium.launch(getChromiumLaunchOptions());
  for (const { fileName, size, ...style } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin: 0">${createSvg(style)}</body>`);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
