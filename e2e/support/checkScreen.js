import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';

const VIEWPORTS = [
  {width: 320, height: 640},
  {width: 430, height: 932},
  {width: 390, height: 844},
];
const ANIMATION_DURATION_MS = 500;
const BLOCKING_IMPACTS = ['serious', 'critical'];

async function saveScreenshots(page, name) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({
      path: `build/screenshots/${viewport.width}/${name}.png`,
    });
  }
}

async function findAccessibilityViolations(page) {
  // Native scroll views take no keyboard focus, so that rule describes the preview only.
  const {violations} = await new AxeBuilder({page})
    .options({resultTypes: ['violations']})
    .disableRules('scrollable-region-focusable')
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({impact}) => BLOCKING_IMPACTS.includes(impact))
    .flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`));
}

/** Scans the current state with axe. With SAVE_SCREENSHOTS set, also saves it at each width. */
export default async function checkScreen(page, name) {
  if (process.env.SAVE_SCREENSHOTS) {
    await saveScreenshots(page, name);
  }
  // Polled, because text that is still fading in has a low contrast.
  await expect
    .poll(() => findAccessibilityViolations(page), {message: name})
    .toEqual([]);
}
