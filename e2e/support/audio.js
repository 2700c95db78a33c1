import {expect} from '@playwright/test';

export function getAudioPosition(page) {
  return page.locator('audio').evaluate(audio => audio.currentTime);
}

export async function expectAudioToAdvance(page) {
  const startSec = await getAudioPosition(page);
  await expect
    .poll(() => getAudioPosition(page))
    .toBeGreaterThan(startSec + 0.3);
}

export async function expectAudioToPlay(page, urlPattern) {
  const audio = page.locator('audio');
  await expect
    .poll(() =>
      audio.evaluate(({src, currentTime}) => (currentTime > 0 ? src : '')),
    )
    .toMatch(urlPattern);
}
