import {API_URL} from '../support/addresses';
import {expectAudioToPlay} from '../support/audio';
import {
  advanceToCover,
  advanceToReview,
  advanceToSound,
  continueDraft,
  createSong,
  fillStory,
  MEMORY,
  pickPhoto,
} from '../support/creation';
import {expect, test} from '../support/fixtures';
import {
  getButton,
  getField,
  getOption,
  getVisibleText,
} from '../support/locators';

test.beforeEach(async ({page, account, openApp}) => {
  await account.buyProduct('pack_5');
  await account.setGenerationScript();
  await openApp();
  await fillStory(page);
});

/** Returns the size of the image at `url`, and the colour of its top left corner. */
function inspectImage(page, url) {
  return page.evaluate(async imageUrl => {
    const response = await fetch(imageUrl, {cache: 'no-store'});
    const bitmap = await createImageBitmap(await response.blob());
    const context = new OffscreenCanvas(8, 8).getContext('2d');
    context.drawImage(bitmap, 0, 0);
    const [red, green, blue] = context.getImageData(4, 4, 1, 1).data;
    return {size: [bitmap.width, bitmap.height], color: [red, green, blue]};
  }, url);
}

// Each channel within 5, which allows for JPEG compression.
function approximateColor(channels) {
  return channels.map(channel => expect.closeTo(channel, -1));
}

test('a draft with a photo survives a restart and becomes a song', async ({
  page,
}) => {
  await advanceToCover(page);
  await pickPhoto(page);
  await page.waitForFunction(() =>
    JSON.stringify(localStorage).includes('fileReference'),
  );

  await page.reload();
  await continueDraft(page);
  await advanceToReview(page);
  const song = await createSong(page);

  expect(song).toMatchObject({
    recipientName: 'Siobhan',
    stories: [MEMORY, '', ''],
  });
  expect((await inspectImage(page, song.coverUrl)).color).toEqual(
    approximateColor([0x2b, 0x4b, 0xc8]),
  );
});

test('a made cover is stored as it was designed', async ({page}) => {
  await advanceToCover(page);
  await getOption(page, 'Make a cover').click();
  await getOption(page, 'Poster').click();
  await getOption(page, 'Gold').click();
  await getButton(page, 'Next').click();

  const song = await createSong(page);

  expect(await inspectImage(page, song.coverUrl)).toEqual({
    size: [1024, 1024],
    color: approximateColor([0xf5, 0xc8, 0x4c]),
  });
});

test('previewed and edited lyrics are the lyrics of the song', async ({
  page,
  account,
}) => {
  await advanceToReview(page);
  await page.getByRole('button', {name: 'Preview the lyrics'}).click();
  await getButton(page, 'Edit lines').click();
  const editor = getField(page, 'Your lyrics');
  const editedLyrics = `${await editor.inputValue()}\nAnd that is why I wrote this line`;
  await editor.fill(editedLyrics);
  await getButton(page, 'Done').click();
  await getButton(page, 'Use these lyrics').click();

  const song = await account.waitForStatus(await createSong(page), 'ready');

  expect(song.versions[0].lyrics).toBe(editedLyrics);
});

test('a retry after a lost reply and a restart is charged once', async ({
  page,
  account,
}) => {
  await advanceToCover(page);
  await getOption(page, 'Make a cover').click();
  await getButton(page, 'Next').click();
  await page.route(`${API_URL}/songs`, async route => {
    if (route.request().method() !== 'POST') {
      return route.fallback();
    }
    await route.fetch();
    return route.abort();
  });
  await getButton(page, 'Create').click();
  await expect(getVisibleText(page, "We can't reach Keepsong")).toBeVisible();
  await page.unroute(`${API_URL}/songs`);

  await page.reload();
  await continueDraft(page);
  await advanceToReview(page);
  await createSong(page);

  expect((await account.sendRequest('GET', '/credits')).packCredits).toBe(4);
});

test('a beat example stops when the user leaves Sound', async ({page}) => {
  await advanceToSound(page);
  await page.getByRole('button', {name: 'Play beat example'}).click();
  await expectAudioToPlay(page, /\/beats\//);

  await getButton(page, 'Next').click();

  await expect(page.locator('audio')).toHaveJSProperty('paused', true);
  await expect(page.locator('audio')).toHaveJSProperty('ended', false);
});
