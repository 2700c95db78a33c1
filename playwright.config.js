const {execSync} = require('node:child_process');
const {defineConfig} = require('@playwright/test');
const {
  API_PORT,
  API_URL,
  PREVIEW_PORT,
  PREVIEW_URL,
} = require('./e2e/support/addresses');

function findChromium() {
  try {
    return execSync('command -v chromium', {encoding: 'utf8'}).trim();
  } catch {
    throw new Error(
      'chromium is not on PATH. Install it or set CHROMIUM_PATH.',
    );
  }
}

module.exports = defineConfig({
  testDir: 'e2e',
  outputDir: `build/e2e/${API_PORT}`,
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180000,
  expect: {timeout: 20000},
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 20000,
    viewport: {width: 390, height: 844},
    hasTouch: true,
    locale: 'en-GB',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    },
  },
  webServer: [
    {
      command: `exec dev/scripts/python -m dev.serve --test --port ${API_PORT}`,
      url: `${API_URL}/health`,
      timeout: 180000,
      gracefulShutdown: {signal: 'SIGTERM', timeout: 20000},
    },
    {
      command: 'node dev/scripts/servePreview.js',
      url: PREVIEW_URL,
      timeout: 180000,
      env: {API_URL, PREVIEW_PORT, NODE_ENV: 'production'},
    },
  ],
});
