import {fillStory} from '../support/creation';
import {expect, test} from '../support/fixtures';
import {getButton, getField, getOption} from '../support/locators';

test('acceptance check 9: lyrics of 20 characters get an inline error', async ({
  page,
  openApp,
}) => {
  await openApp();
  await fillStory(page);
  await getOption(page, 'My lyrics').click();
  await getField(page, 'Your lyrics').fill('Happy day to you all');
  await expect(page.getByText('20/3000')).toBeVisible();

  await getButton(page, 'Next').click();

  await expect(page.getByRole('alert')).toHaveText(
    'Write at least 50 characters.',
  );
  await expect(getField(page, 'Your lyrics')).toBeFocused();
});
