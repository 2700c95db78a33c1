import {expectAudioToPlay} from '../support/audio';
import checkScreen from '../support/checkScreen';
import {advanceToReview, fillStory, LONGEST_TITLE} from '../support/creation';
import {expect, test} from '../support/fixtures';
import holdRequests from '../support/holdRequests';
import {
  getButton,
  getField,
  getOption,
  getVisibleText,
} from '../support/locators';
import setOffline from '../support/setOffline';

const LONGEST_NAME = 'Great Grandma Gwendolyn Smith-Strathmore';
const OWN_LYRICS =
  'Verse:\nYou kept the porch light burning\nWhen I was far from home\n\nChorus:\nAll my roads lead back to you (x2)';

test('review without credits', async ({page, openApp}) => {
  await openApp();
  await fillStory(page, {name: LONGEST_NAME});
  await getOption(page, 'My lyrics').click();
  await getField(page, 'Your lyrics').fill(OWN_LYRICS);
  await advanceToReview(page);
  await getField(page, 'Title').fill(LONGEST_TITLE);
  await expect(getButton(page, 'Get credits')).toBeVisible();
  await checkScreen(page, 'review-no-credits');

  await page.getByRole('button', {name: 'Preview the lyrics'}).click();
  await expect(
    getVisibleText(page, 'All my roads lead back to you'),
  ).toHaveCount(2);
  await checkScreen(page, 'lyrics-own');

  await getButton(page, 'Use these lyrics').click();
  await setOffline(page, true);
  await expect(getButton(page, 'Create')).toBeDisabled();
  await getButton(page, 'Add a name').scrollIntoViewIfNeeded();
  await checkScreen(page, 'review-offline');
});

test.describe('with credits', () => {
  test.beforeEach(async ({account, openApp}) => {
    await account.buyProduct('pack_5');
    await openApp();
  });

  test('pronunciation', async ({page}) => {
    await fillStory(page);
    await advanceToReview(page);
    await expect(getButton(page, 'Add a hint for Galway')).toBeVisible();
    await checkScreen(page, 'review');

    // At the smallest size, the scroll position shows the hints at every width.
    await page.setViewportSize({width: 320, height: 640});
    await getButton(page, 'Add a hint for Galway').click();
    await getField(page, 'How to say Siobhan').fill('shi-VAWN');
    await getField(page, 'How to say Galway').fill('???');
    await expect(page.getByRole('alert')).toContainText('in English letters');
    await getButton(page, 'Hear it: Siobhan').click();
    await expectAudioToPlay(page, /\/previews\//);
    await getButton(page, 'Add a name').scrollIntoViewIfNeeded();
    await checkScreen(page, 'review-pronunciation');

    await getButton(page, 'Add a name').click();
    await expect(getButton(page, 'Add name')).toBeInViewport();
    await checkScreen(page, 'review-add-name');
  });

  test('rejected content', async ({page, account}) => {
    await fillStory(page, {
      memory: 'I will kill you and burn your house down.',
    });
    await advanceToReview(page);
    await expect(getButton(page, 'Fix')).toBeVisible();
    await checkScreen(page, 'review-content-rejected');

    await getButton(page, 'Create').click();
    await expect(getField(page, 'Tell us a memory you share')).toBeFocused();
    await expect(page.getByRole('alert')).toContainText('Please reword this');
    await checkScreen(page, 'story-content-rejected');
    expect((await account.sendRequest('GET', '/credits')).packCredits).toBe(5);
  });

  test('three songs in flight', async ({page, account}) => {
    await account.setGenerationScript({pauseAt: 'queued'});
    await fillStory(page);
    await advanceToReview(page);
    await Promise.all([1, 2, 3].map(() => account.createSong()));

    await getButton(page, 'Create').click();
    await expect(page.getByRole('alert')).toContainText('3 songs being made');
    await checkScreen(page, 'review-three-in-flight');
  });

  test('lyrics preview', async ({page}) => {
    await fillStory(page);
    await advanceToReview(page);
    const abortRequests = await holdRequests(page, '/previews/lyrics');
    await page.getByRole('button', {name: 'Preview the lyrics'}).click();
    await expect(page.getByRole('progressbar')).toBeVisible();
    await checkScreen(page, 'lyrics-loading');

    abortRequests();
    await expect(getButton(page, 'Retry')).toBeVisible();
    await page.unrouteAll();
    await getButton(page, 'Retry').click();
    await getButton(page, 'Another take').click();
    await expect(getButton(page, 'Previous take')).toBeVisible();
    await checkScreen(page, 'lyrics');

    await getButton(page, 'Edit lines').click();
    await expect(getField(page, 'Your lyrics')).toHaveValue(/Siobhan/);
    await checkScreen(page, 'lyrics-editing');

    await getButton(page, 'Back').click();
    await getButton(page, 'Edit story').click();
    await getField(page, 'What do you call them?').fill('Shiv');
    await getButton(page, 'Done').click();
    await getButton(page, 'Check').scrollIntoViewIfNeeded();
    await checkScreen(page, 'review-stale-lyrics');

    await getButton(page, 'Create').click();
    await expect(getButton(page, 'Create with these lyrics')).toBeInViewport();
    await checkScreen(page, 'review-stale-lyrics-question');
  });
});
