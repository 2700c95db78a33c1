import {advanceToCover, fillStory} from '../support/creation';
import {expect, test} from '../support/fixtures';
import {getButton, getOption} from '../support/locators';

test('acceptance check 11: a denied photo permission is explained, with the maker as a fallback', async ({
  page,
  openApp,
}) => {
  await page.addInitScript(() =>
    localStorage.setItem('photos:permission', 'denied'),
  );
  await openApp();
  await fillStory(page);
  await advanceToCover(page);

  await getOption(page, 'Photo').click();

  const dialog = page.getByRole('dialog', {name: 'Photo access is off'});
  await expect(dialog).toContainText('needs your permission');
  await getButton(dialog, 'Make a cover').click();
  await expect(getOption(page, 'Vinyl')).toBeChecked();
});
