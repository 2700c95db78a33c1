import checkScreen from '../support/checkScreen';
import {advanceToReview, fillStory, MEMORY} from '../support/creation';
import {
  checkOut,
  expectCredits,
  getLedgerRows,
  runStoreAction,
  selectOffer,
} from '../support/credits';
import {expect, test} from '../support/fixtures';
import holdRequests from '../support/holdRequests';
import {getButton, getVisibleText} from '../support/locators';
import setOffline from '../support/setOffline';

const LONG_TITLE =
  'For Grandma Rosalind, Who Taught Us All to Dance in the Rain';

async function checkState(page, text, name) {
  await expect(page.getByText(text)).toBeVisible();
  await checkScreen(page, `credits-${name}`);
}

function scrollToTop(locator) {
  return locator.evaluate(element => element.scrollIntoView());
}

test('Credits through the outcomes of a purchase', async ({page, openApp}) => {
  await openApp('Credits');
  await checkState(page, '$5.99, paid once.', 'no-plan');

  await checkOut(page, 'Buy 5 credits', 'Close');
  await checkState(page, 'Purchase cancelled.', 'purchase-cancelled');

  await checkOut(page, 'Buy 5 credits', 'Decline payment');
  await checkState(page, "couldn't complete", 'purchase-failed');

  await checkOut(page, 'Buy 5 credits', 'Leave pending');
  await checkState(page, 'waiting for approval', 'purchase-pending');
  await expectCredits(page, {plan: 0, pack: 0});

  await checkOut(page, 'Buy 5 credits');
  await checkState(page, '5 credits added.', 'purchase-done');

  await runStoreAction(page, 'Approve pending payment');
  await expectCredits(page, {plan: 0, pack: 10});
});

test('Credits through the states of a plan', async ({
  page,
  account,
  openApp,
}) => {
  const balance = page.getByRole('heading', {name: /^You have/});
  await account.buyProduct('pack_5');
  await openApp('Credits');
  await selectOffer(page, 'Creator Plus');
  await checkOut(page, 'Start Creator Plus');
  await expect(page.getByText("You're on Creator Plus.")).toBeVisible();
  await selectOffer(page, 'Studio');
  await scrollToTop(balance);
  await checkState(page, 'rolls over up to 84', 'plan-active');

  await selectOffer(page, 'Creator');
  await page.getByRole('button', {name: 'Switch to Creator'}).click();
  await checkState(page, "you'd lose 4 credits", 'downgrade-warning');
  await checkOut(page, 'Switch anyway');
  await checkState(page, 'Changes to Creator when', 'plan-changing');

  await runStoreAction(page, 'Turn renewal off');
  await scrollToTop(balance);
  await checkState(page, 'Use your plan credits by', 'plan-canceled');

  await runStoreAction(page, 'Fail renewal');
  await scrollToTop(balance);
  await checkState(page, 'Your credits are safe', 'plan-grace');

  await runStoreAction(page, 'Expire plan');
  await expectCredits(page, {plan: 0, pack: 5});
});

test('Credits opened from Review returns to the draft after a purchase', async ({
  page,
  openApp,
}) => {
  await openApp();
  await fillStory(page);
  await advanceToReview(page);
  await getButton(page, 'Get credits').click();
  await checkState(page, '$5.99, paid once.', 'from-review');

  await checkOut(page, 'Buy 5 credits');

  await expect(getVisibleText(page, 'balance 5 → 4')).toBeVisible();
  await expect(getVisibleText(page, MEMORY)).toBeVisible();
});

test('Credits with a ledger of two pages', async ({page, account, openApp}) => {
  await account.buyProduct('pack_24');
  for (let renewalCount = 0; renewalCount < 10; renewalCount++) {
    await account.buyProduct('creator');
  }
  await account.createReadySong({title: LONG_TITLE});
  await account.setGenerationScript({shouldFail: true});
  await account.waitForStatus(await account.createSong(), 'failed');
  await account.buyProduct('pack_5');
  await openApp('Credits');

  await scrollToTop(page.getByRole('heading', {name: 'One-time packs'}));
  await checkState(page, 'A plan renews automatically', 'terms');
  await scrollToTop(page.getByRole('heading', {name: 'History'}));
  await checkState(page, LONG_TITLE, 'ledger');

  await expect(async () => {
    await scrollToTop(page.getByTestId('ledger').getByRole('group').last());
    expect(await getLedgerRows(page, 'Pack purchase', '+24').count()).toBe(1);
  }).toPass();
});

test('Credits without the store or a connection', async ({page, openApp}) => {
  await openApp('Credits');
  await runStoreAction(page, 'Make store unreachable');
  await scrollToTop(page.getByRole('heading', {name: 'History'}));
  await checkState(page, 'Nothing yet.', 'ledger-empty');

  await openApp('Credits');
  await checkState(page, "can't reach the store", 'store-unreachable');

  await setOffline(page, true);
  await checkState(page, 'Connect to buy credits.', 'offline');
});

test('Credits while the wallet loads and after it fails to', async ({
  page,
  openApp,
}) => {
  const abortRequests = await holdRequests(page, '/credits');
  await openApp('Credits');
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  await checkScreen(page, 'credits-loading');

  abortRequests();
  await checkState(page, "That didn't load", 'error');
});
