import {advanceToReview, fillStory} from '../support/creation';
import {expectCredits} from '../support/credits';
import {expect, test} from '../support/fixtures';
import {getButton} from '../support/locators';

test('acceptance check 1: a new account has no credits, and Review offers them', async ({
  page,
  openApp,
}) => {
  await openApp('Credits');
  await expectCredits(page, {plan: 0, pack: 0});

  await page.getByRole('tab', {name: 'Create'}).click();
  await fillStory(page);
  await advanceToReview(page);
  await expect(getButton(page, 'Create')).toBeHidden();

  await getButton(page, 'Get credits').click();
  await expect(page.getByRole('button', {name: 'Buy 5 credits'})).toBeVisible();
});
