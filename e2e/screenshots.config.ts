import { defineConfig } from '@playwright/test';

import baseConfig from '../playwright.config';

const COLOR_SCHEMES = ['light', 'dark'] as const;
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

export default defineConfig(baseConfig, {
  testDir: 'screenshots',
  testMatch: '*.ts',
  outputDir: '../test-results/screenshots',
  globalSetup: './support/global-setup.ts',
  projects: VIEWPORTS.flatMap((viewport) =>
    COLOR_SCHEMES.map((colorScheme) => ({
      name: `${colorScheme}-${viewport.width}`,
      metadata: { hasNotch: viewport.width === 390 },
      use: {
        colorScheme,
        viewport,
        deviceScaleFactor: 2,
        contextOptions: { reducedMotion: 'reduce' },
      },
    })),
  ),
});
