/** Renders the app's default cover of each occasion into the JPEGs that the server serves. */
const {chromium} = require('@playwright/test');
const esbuild = require('esbuild');
const {launchOptions} = require('../../playwright.config').use;

const OUTPUT_DIRECTORY = 'server/keepsong/covers/artwork';
const SIDE_PIXELS = {full: 1024, thumbnail: 256};
const JPEG_QUALITY = 90;

async function bundleArtworkPage() {
  const {outputFiles} = await esbuild.build({
    entryPoints: ['dev/artwork.js'],
    bundle: true,
    write: false,
    jsx: 'automatic',
    alias: {'react-native': 'react-native-web'},
    resolveExtensions: ['.web.js', '.js'],
    loader: {'.js': 'jsx'},
    define: {global: 'globalThis'},
  });
  return outputFiles[0].text;
}

async function renderArtwork() {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();
  await page.setContent('<!doctype html><body style="margin: 0"><main>');
  await page.addScriptTag({content: await bundleArtworkPage()});
  await page.waitForSelector('section');
  for (const [size, side] of Object.entries(SIDE_PIXELS)) {
    await page.setViewportSize({width: side, height: side});
    for (const section of await page.locator('section').all()) {
      const occasionId = await section.getAttribute('id');
      await section.screenshot({
        path: `${OUTPUT_DIRECTORY}/${occasionId}/${size}.jpg`,
        quality: JPEG_QUALITY,
      });
    }
  }
  await browser.close();
}

renderArtwork();
