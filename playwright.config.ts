import { defineConfig } from '@playwright/test';

import type { AppOptions } from './e2e/support/fixtures';
import { findChromium } from './scripts/findChromium';

const PORT = 8765;
/** Set PREVIEW_URL to test a server that is already running instead of the static export. */
const previewUrl = process.env.PREVIEW_URL;
const executablePath = findChromium();

const SCREENSHOT_VARIANTS = [
  { language: 'en', textSize: 'normal', viewport: { width: 390, height: 844 } },
  { language: 'de', textSize: 'huge', viewport: { width: 320, height: 693 } },
] as const;

export default defineConfig<AppOptions>({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Prague',
    actionTimeout: 15_000,
    launchOptions: { executablePath, args: ['--disable-lcd-text'] },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    {
      name: 'benchmark',
      testDir: 'benchmarks',
      timeout: 300_000,
      // Hermes has no JIT. --jitless would also disable WebAssembly, which the preview's SQLite needs.
      use: { launchOptions: { executablePath, args: ['--js-flags=--no-opt --no-sparkplug --no-maglev'] } },
    },
    ...SCREENSHOT_VARIANTS.flatMap((variant) =>
      (['light', 'dark'] as const).map((colorScheme) => ({
        name: `screenshots-${variant.language}-${colorScheme}`,
        testDir: 'e2e/screenshots',
        use: { ...variant, colorScheme, deviceScaleFactor: 2 },
      })),
    ),
  ],
  webServer: previewUrl ? undefined : { command: `sirv dev/dist --port ${PORT} --quiet`, port: PORT },
});
