import checkScreen from '../support/checkScreen';
import {advanceToSound, fillStory} from '../support/creation';
import {expect, test} from '../support/fixtures';
import holdRequests from '../support/holdRequests';
import {
  getButton,
  getField,
  getOption,
  getVisibleText,
} from '../support/locators';
import setOffline from '../support/setOffline';

test('occasion picker', async ({page, openApp}) => {
  const abortRequests = await holdRequests(page, '/catalog');
  await openApp();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await checkScreen(page, 'occasion-loading');

  abortRequests();
  await expect(page.getByText("That didn't load")).toBeVisible();
  await checkScreen(page, 'occasion-error');

  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await expect(getButton(page, 'Free idea')).toBeVisible();
  await checkScreen(page, 'occasion');

  await fillStory(page);
  await getButton(page, 'Back').click();
  await expect(page.getByText('Birthday song for Siobhan')).toBeVisible();
  await checkScreen(page, 'occasion-draft');

  await setOffline(page, true);
  await expect(page.getByText("You're offline")).toBeVisible();
  await checkScreen(page, 'occasion-offline');

  await getButton(page, 'Graduation').click();
  await expect(getButton(page, 'Start a new song')).toBeInViewport();
  await checkScreen(page, 'occasion-replace-draft');
});

test("each occasion's form", async ({page, openApp}) => {
  await openApp();
  for (const label of [
    'Birthday',
    'Graduation',
    'Anniversary',
    'Memorial',
    'Just because',
    'Free idea',
  ]) {
    await getButton(page, label).click();
    await expect(
      page.getByRole('heading', {name: label, exact: true}),
    ).toBeVisible();
    await checkScreen(page, `story-${label.toLowerCase().replace(' ', '-')}`);
    await getButton(page, 'Back').click();
  }
});

test('story form', async ({page, openApp}) => {
  await openApp();
  await fillStory(page, {name: '', memory: 'We swam in the lake. '.repeat(25)});
  await getButton(page, 'Next').click();
  await expect(page.getByRole('alert')).toHaveCount(2);
  await expect(getField(page, 'What do you call them?')).toBeFocused();
  await checkScreen(page, 'story-errors');

  await getField(page, 'What do you call them?').fill('Siobhan');
  await getField(page, 'They are my').fill('Sister');
  await page.getByRole('button', {name: 'Add a date'}).click();
  await page.getByLabel('Date', {exact: true}).fill('1987-05-28');
  await checkScreen(page, 'story-date');

  await getButton(page, 'Set date').click();
  await getOption(page, 'My lyrics').click();
  await expect(page.getByText('28 May 1987')).toBeVisible();
  await checkScreen(page, 'story-own-lyrics');
});

test('a refused field and its error stay in view when the keyboard opens', async ({
  page,
  openApp,
}) => {
  await openApp();
  await fillStory(page);
  await getField(page, 'What do you wish for their year?').fill(
    'I hope. '.repeat(70),
  );
  await getField(page, 'What do you call them?').click();

  await getButton(page, 'Next').click();
  // The keyboard shrinks the scroll view in the same way.
  await page.setViewportSize({width: 390, height: 540});

  await expect(page.getByRole('alert')).toBeInViewport({ratio: 1});
  await expect(page.getByText('559/500')).toBeInViewport({ratio: 1});
});

test('sound', async ({page, openApp}) => {
  await openApp();
  await fillStory(page);
  await advanceToSound(page);
  await checkScreen(page, 'sound');

  const abortRequests = await holdRequests(page, '/beats/**/audio');
  await page.getByRole('button', {name: 'Play beat example'}).click();
  await expect(page.getByText('Loading beat example')).toBeVisible();
  await checkScreen(page, 'sound-beat-loading');

  abortRequests();
  await expect(getVisibleText(page, "Didn't play")).toBeVisible();
  await checkScreen(page, 'sound-beat-failed');

  await page.unrouteAll();
  await getOption(page, '1980s').click();
  await page.getByRole('button', {name: '1980s Pop'}).click();
  await expect(page.getByText('Stop beat example')).toBeVisible();
  await checkScreen(page, 'sound-beat-playing');

  for (const choice of ['voice', 'genre']) {
    await getButton(page, `About ${choice}`).click();
    await expect(getButton(page, 'Close')).toBeInViewport();
    await checkScreen(page, `sound-about-${choice}`);
    await getButton(page, 'Close').click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
});
