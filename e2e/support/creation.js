import {expect} from '@playwright/test';
import {getButton, getField, getOption, getVisibleText} from './locators';

export const MEMORY = 'She taught me to swim at the lake in Galway.';
export const LONGEST_TITLE =
  'Happy Birthday to the Most Wonderful Grandmother in Wyoming!';
const PHOTO_PATH = 'server/keepsong/covers/artwork/graduation/full.jpg';

/** From the Create tab, opens a birthday form and enters a name and a memory. */
export async function fillStory(
  page,
  {name = 'Siobhan', memory = MEMORY} = {},
) {
  await getButton(page, 'Birthday').click();
  await getField(page, 'What do you call them?').fill(name);
  await getField(page, 'Tell us a memory you share').fill(memory);
}

export async function continueDraft(page) {
  await page.getByRole('button', {name: 'Continue your draft'}).click();
}

async function advanceStep(page, nextStepCounter) {
  await getButton(page, 'Next').click();
  await expect(getVisibleText(page, nextStepCounter)).toBeVisible();
}

// Each of these starts on a valid Story screen.
export async function advanceToSound(page) {
  await advanceStep(page, '2 of 4');
}

export async function advanceToCover(page) {
  await advanceToSound(page);
  await advanceStep(page, '3 of 4');
}

export async function advanceToReview(page) {
  await advanceToCover(page);
  await advanceStep(page, '4 of 4');
}

/** `file` is a path or a Playwright file payload. */
export async function pickPhoto(page, file = PHOTO_PATH) {
  const chooserPromise = page.waitForEvent('filechooser');
  await getOption(page, 'Photo').click();
  await (await chooserPromise).setFiles(file);
}

/** Presses Create and returns the new song. */
export async function createSong(page) {
  const responsePromise = page.waitForResponse(
    response => response.url().endsWith('/songs') && response.status() === 201,
  );
  await getButton(page, 'Create').click();
  return (await responsePromise).json();
}
