import {
  checkOut,
  expectCredits,
  getLedgerRows,
  runStoreAction,
  selectOffer,
} from '../support/credits';
import {expect, test} from '../support/fixtures';

test('acceptance check 4: a Creator renewal at 30 credits gives 36 and trims 6', async ({
  page,
  account,
  openApp,
}) => {
  await openApp('Credits');
  await selectOffer(page, 'Creator');
  await checkOut(page, 'Start Creator');
  await expectCredits(page, {plan: 12, pack: 0});
  for (let songCount = 0; songCount < 6; songCount++) {
    await account.createReadySong();
  }
  for (const plan of [18, 30]) {
    await runStoreAction(page, 'Send renewal');
    await expectCredits(page, {plan, pack: 0});
  }

  await runStoreAction(page, 'Send renewal');

  await expectCredits(page, {plan: 36, pack: 0});
  await expect(
    getLedgerRows(page, 'Over the rollover limit', '−6'),
  ).toHaveCount(1);
  const {items} = await account.sendRequest('GET', '/credits/ledger');
  expect(items.slice(0, 2)).toMatchObject([
    {reason: 'rollover_trim', delta: -6},
    {reason: 'plan_grant', delta: 12},
  ]);
});
