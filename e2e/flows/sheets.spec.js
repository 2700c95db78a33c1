import {expect, test} from '../support/fixtures';
import {getButton} from '../support/locators';
import {emitNotice} from '../support/session';

async function openSignOutSheet(page) {
  await getButton(page, 'Sign out').click();
  // A trial click waits until the sheet has stopped moving.
  await getButton(page, 'Stay signed in').click({trial: true});
}

test('a closing sheet takes no taps', async ({page, openApp}) => {
  await openApp('Account');
  await openSignOutSheet(page);

  // One task, so that the sheet cannot finish closing between the two steps.
  const pointerEvents = await getButton(page, 'Stay signed in').evaluate(
    async button => {
      button.click();
      await Promise.resolve();
      return getComputedStyle(button).pointerEvents;
    },
  );

  expect(pointerEvents).toBe('none');
});

test('a tapped notice closes the sheet that would cover its song', async ({
  page,
  openApp,
}) => {
  await openApp('Account');
  await openSignOutSheet(page);

  await emitNotice(page, 'dev:noticeTap', 'song-1');

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a sheet reopens under Reduce Motion', async ({page, openApp}) => {
  await page.emulateMedia({reducedMotion: 'reduce'});
  await openApp('Account');
  await openSignOutSheet(page);
  await getButton(page, 'Stay signed in').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await openSignOutSheet(page);

  await expect(getButton(page, 'Yes, sign out')).toBeInViewport();
});
