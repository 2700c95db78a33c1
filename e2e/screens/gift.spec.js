import {expectAudioToAdvance} from '../support/audio';
import checkScreen from '../support/checkScreen';
import {expect, test} from '../support/fixtures';
import {createShareUrl} from '../support/songs';

const DESKTOP_VIEWPORT = {width: 1280, height: 800};

async function checkGiftPage(page, name) {
  await checkScreen(page, name);
  if (process.env.SAVE_SCREENSHOTS) {
    await page.setViewportSize(DESKTOP_VIEWPORT);
    await page.screenshot({
      path: `build/screenshots/${DESKTOP_VIEWPORT.width}/${name}.png`,
    });
  }
}

test.use({contextOptions: {reducedMotion: 'reduce'}});
test.beforeEach(({account}) => account.buyProduct('pack_5'));

test('a gift page from opening to revocation', async ({page, account}) => {
  const song = await account.createReadySong();
  await page.goto(await createShareUrl(account, song));
  await expect(page.getByRole('heading', {name: 'For Maya'})).toBeVisible();
  await checkGiftPage(page, 'gift-opened');

  await page.locator('.line button').nth(2).click();
  await expectAudioToAdvance(page);
  await checkGiftPage(page, 'gift-playing');

  await account.sendRequest('DELETE', `/songs/${song.id}/share`);
  await page.reload();
  await expect(page.getByRole('heading')).toHaveText(
    'This link is no longer active',
  );
  await checkGiftPage(page, 'gift-expired');
});

test('a memorial gift page', async ({page, account}) => {
  const song = await account.createReadySong({
    title: "Grandpa's Garden",
    occasion: 'memorial',
    recipientName: 'Grandpa Joe',
    relationship: 'grandfather',
    stories: ['He grew tomatoes behind the shed.', '', ''],
    mood: 'calm',
  });
  await page.goto(await createShareUrl(account, song));

  await expect(page.getByRole('heading', {level: 1})).toHaveText(
    'In memory of Grandpa Joe',
  );
  await checkGiftPage(page, 'gift-memorial');
});
