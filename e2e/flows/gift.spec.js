import {API_URL} from '../support/addresses';
import {expectAudioToAdvance, getAudioPosition} from '../support/audio';
import {expect, test} from '../support/fixtures';
import {getButton} from '../support/locators';
import {createShareUrl, openSong} from '../support/songs';

// The play button of Chromium's own audio controls.
const NATIVE_PLAY_POSITION = {x: 26, y: 27};

async function createGiftUrl(account) {
  return createShareUrl(account, await account.createReadySong());
}

test.beforeEach(({account}) => account.buyProduct('pack_5'));

test('a link from the app plays and seeks in a signed-out browser', async ({
  browser,
  context,
  page,
  account,
  openApp,
}) => {
  const song = await account.createReadySong();
  await openApp('Library');
  await openSong(page, song.title);
  await getButton(page, 'Share').click();
  const sharedTab = context.waitForEvent('page');
  await page.getByRole('button', {name: 'Send a private link'}).click();
  const recipientPage = await browser.newPage();
  await recipientPage.goto((await sharedTab).url());

  await getButton(recipientPage, 'Play').click();
  await expectAudioToAdvance(recipientPage);
  await recipientPage.getByRole('slider', {name: 'Position'}).fill('120');

  await expect.poll(() => getAudioPosition(recipientPage)).toBeGreaterThan(120);
  await recipientPage.close();
});

test('the gift page follows the sung line', async ({page, account}) => {
  await page.goto(await createGiftUrl(account));

  await page.getByRole('slider', {name: 'Position'}).fill('120');

  await expect(page.locator('.line[aria-current]')).toBeInViewport();
});

test('tapping a line of the gift page plays from it', async ({
  page,
  account,
}) => {
  await page.goto(await createGiftUrl(account));
  const firstWord = page.locator('.line').nth(10).locator('span').first();

  await firstWord.click();

  await expect(firstWord).toHaveClass('is-sung');
});

test('the gift page requests nothing from another origin', async ({
  page,
  account,
}) => {
  const origins = new Set();
  page.on('request', request => origins.add(new URL(request.url()).origin));

  await page.goto(await createGiftUrl(account));
  await getButton(page, 'Play').click();
  await expectAudioToAdvance(page);

  expect([...origins]).toEqual([API_URL]);
});

test('the gift page plays after a failed attempt', async ({page, account}) => {
  await page.route('**/audio', route => route.abort());
  await page.goto(await createGiftUrl(account));
  await expect(page.getByRole('alert')).toContainText("That didn't play");
  await page.unroute('**/audio');

  await getButton(page, 'Play').click();

  await expectAudioToAdvance(page);
});

test('the spinning record does not widen the gift page', async ({
  page,
  account,
}) => {
  await page.goto(await createGiftUrl(account));
  await getButton(page, 'Play').click();

  await expect.poll(() => getAudioPosition(page)).toBeGreaterThan(1.3);

  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(
    page.viewportSize().width,
  );
});

test.describe('without JavaScript', () => {
  test.use({javaScriptEnabled: false});

  test('the gift page still plays', async ({page, account}) => {
    await page.goto(await createGiftUrl(account));

    await page.locator('audio').click({position: NATIVE_PLAY_POSITION});

    await expectAudioToAdvance(page);
  });
});
