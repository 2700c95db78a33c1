import {expect} from '@playwright/test';
import {getButton} from './locators';

export function getSongRow(page, title) {
  return page.getByRole('button', {name: `${title},`});
}

/** Opens a song from the Library. */
export async function openSong(page, title) {
  await getSongRow(page, title).click();
  await expect(page.getByRole('heading', {name: title})).toBeVisible();
}

export async function chooseSongOption(page, name) {
  await getButton(page, 'Song options').click();
  const sheet = page.getByRole('dialog', {name: 'Song options'});
  await sheet.getByRole('button', {name}).click();
  await expect(sheet).toBeHidden();
}

export async function closeSheet(page) {
  await getButton(page.getByRole('dialog'), 'Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Downloads the song that is open. */
export async function downloadSong(page) {
  await getButton(page, 'Download').click();
  await getButton(page, 'Download song').click();
  await expect(getButton(page, 'Remove song download')).toBeVisible();
  await closeSheet(page);
}

/** Waits until the app has persisted `text` in its query cache, so that it survives a reload. */
export async function waitUntilCached(page, account, text) {
  const key = `account:${account.session.user.id}:queries`;
  await expect
    .poll(() => page.evaluate(name => localStorage.getItem(name) ?? '', key))
    .toContain(text);
}

export async function createShareUrl(account, song) {
  const path = `/songs/${song.id}/share`;
  return (await account.sendRequest('POST', path, {versionNumber: 1})).url;
}
