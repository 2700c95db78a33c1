import checkScreen from '../support/checkScreen';
import {
  advanceToCover,
  fillStory,
  LONGEST_TITLE,
  pickPhoto,
} from '../support/creation';
import {expect, test} from '../support/fixtures';
import holdRequests from '../support/holdRequests';
import {getButton, getField, getOption} from '../support/locators';

test.describe('the cover step', () => {
  test.beforeEach(async ({page, openApp}) => {
    await openApp();
    await fillStory(page);
    await advanceToCover(page);
  });

  test('maker', async ({page}) => {
    await expect(getOption(page, 'Classic')).toBeChecked();
    await checkScreen(page, 'cover-default');

    await page.evaluate(() =>
      localStorage.setItem('photos:permission', 'denied'),
    );
    await getOption(page, 'Photo').click();
    await expect(getButton(page, 'Open Settings')).toBeInViewport();
    await checkScreen(page, 'cover-permission-denied');

    await getButton(page, 'Make a cover').click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await checkScreen(page, 'cover-maker');

    await getOption(page, 'Bauhaus').click();
    await getOption(page, 'Jade').click();
    await getField(page, 'Title').fill(LONGEST_TITLE);
    await expect(page.getByText('60/60')).toBeVisible();
    await checkScreen(page, 'cover-maker-long-title');
  });

  test('photo', async ({page}) => {
    const abortRequests = await holdRequests(page, '/covers');
    await pickPhoto(page);
    await expect(page.getByText('Uploading your photo')).toBeVisible();
    await checkScreen(page, 'cover-uploading');

    abortRequests();
    await expect(page.getByText("Your cover didn't upload")).toBeVisible();
    await checkScreen(page, 'cover-upload-failed');

    await page.unrouteAll();
    const responsePromise = page.waitForResponse(
      response => response.status() === 201,
    );
    await getButton(page, 'Retry').click();
    await responsePromise;
    await checkScreen(page, 'cover-photo');

    await pickPhoto(page, {
      name: 'notes.jpg',
      mimeType: 'image/jpeg',
      buffer: Buffer.from('text'),
    });
    await expect(page.getByText("We can't open that picture")).toBeVisible();
    await checkScreen(page, 'cover-photo-refused');
  });
});

test('editing a song', async ({page, account, openApp}) => {
  await account.buyProduct('pack_5');
  const song = await account.createReadySong();
  await openApp('Library');
  await page.getByRole('button', {name: /^Maya at Thirty/}).click();
  await getButton(page, 'Song options').click();
  await getButton(page, 'Edit title and cover').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await checkScreen(page, 'edit-song');

  await getOption(page, 'Make a cover').click();
  await getOption(page, 'Sunset').click();
  await getField(page, 'Title').fill('Maya at Forty');
  await checkScreen(page, 'edit-song-maker');

  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Keep editing')).toBeInViewport();
  await checkScreen(page, 'edit-song-discard');

  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Song options')).toBeVisible();
  expect(await account.sendRequest('GET', `/songs/${song.id}`)).toMatchObject({
    title: 'Maya at Forty',
    coverId: expect.any(String),
  });
});
