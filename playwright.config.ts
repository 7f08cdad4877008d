import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { defineConfig } from '@playwright/test';

const PORT = process.env.E2E_PORT ?? '4173';

// Without CHROMIUM or one on the PATH, Playwright uses the browser that `npx playwright install` brings.
const chromium =
  process.env.CHROMIUM ??
  process.env.PATH.split(delimiter)
    .map((folder) => join(folder, 'chromium'))
    .find(existsSync);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  // The default is half the cores, which is one in CI, and a test spends much of its time waiting.
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 240_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    { name: 'bench', testMatch: '*.bench.ts', timeout: 900_000 },
  ],
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 360, height: 740 },
    locale: 'en-US',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    launchOptions: { executablePath: chromium, args: ['--disable-background-networking', '--disable-quic'] },
  },
  webServer: {
    command: `npm run -s serve -- --quiet --port ${PORT}`,
    port: Number(PORT),
  },
});
