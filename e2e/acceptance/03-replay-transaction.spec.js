import {
  checkOut,
  expectCredits,
  getLedgerRows,
  runStoreAction,
} from '../support/credits';
import {expect, test} from '../support/fixtures';

function waitForVerification(page) {
  return page.waitForResponse(
    response =>
      response.url().endsWith('/billing/verify') &&
      response.request().method() === 'POST',
  );
}

test('acceptance check 3: a replayed transaction leaves the balance at 5', async ({
  page,
  openApp,
}) => {
  await openApp('Credits');
  const [purchase] = await Promise.all([
    waitForVerification(page),
    checkOut(page, 'Buy 5 credits'),
  ]);
  await expect(page.getByText('5 credits added.')).toBeVisible();

  const [replay] = await Promise.all([
    waitForVerification(page),
    runStoreAction(page, 'Replay last transaction'),
  ]);

  expect(replay.request().postData()).toBe(purchase.request().postData());
  expect(await replay.json()).toMatchObject({
    grantedCredits: 0,
    packCredits: 5,
  });
  await expectCredits(page, {plan: 0, pack: 5});
  await expect(getLedgerRows(page, 'Pack purchase', '+5')).toHaveCount(1);
});
