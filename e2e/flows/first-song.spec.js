import {randomUUID} from 'node:crypto';
import {expectAudioToAdvance} from '../support/audio';
import {advanceToReview, createSong, fillStory} from '../support/creation';
import {checkOut, expectCredits, selectOffer} from '../support/credits';
import {expect, test} from '../support/fixtures';
import {getButton, getVisibleText} from '../support/locators';
import {signInAs} from '../support/session';

const GENERATION_TIMEOUT_MS = 120000;

test('a new user buys credits and plays a song from the real engine', async ({
  page,
}) => {
  await page.goto('/');
  await signInAs(page, randomUUID());
  await page.getByRole('tab', {name: 'Credits'}).click();
  await selectOffer(page, '5 credits');
  await checkOut(page, 'Buy 5 credits');
  await expectCredits(page, {plan: 0, pack: 5});

  await page.getByRole('tab', {name: 'Create'}).click();
  await fillStory(page);
  await advanceToReview(page);
  await createSong(page);

  await expect(
    page.getByRole('progressbar', {name: 'Making the music'}),
  ).toBeVisible();
  await getButton(page, 'Play').click({timeout: GENERATION_TIMEOUT_MS});
  await expectAudioToAdvance(page);
  const durationSec = await page
    .locator('audio')
    .evaluate(audio => audio.duration);
  expect(durationSec).toBeGreaterThanOrEqual(165);
  expect(durationSec).toBeLessThanOrEqual(196);
  await expect(getVisibleText(page, /Galway/).first()).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Balance: 4 credits')).toBeVisible();
});
