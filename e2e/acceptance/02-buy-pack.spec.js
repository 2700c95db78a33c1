import {
  checkOut,
  expectCredits,
  getLedgerRows,
  selectOffer,
} from '../support/credits';
import {expect, test} from '../support/fixtures';

test('acceptance check 2: buying the 5-credit pack adds 5 pack credits', async ({
  page,
  account,
  openApp,
}) => {
  await openApp('Credits');
  await expectCredits(page, {plan: 0, pack: 0});

  await selectOffer(page, '5 credits');
  await checkOut(page, 'Buy 5 credits');

  await expectCredits(page, {plan: 0, pack: 5});
  await expect(getLedgerRows(page, 'Pack purchase', '+5')).toHaveCount(1);
  expect(await account.sendRequest('GET', '/credits/ledger')).toMatchObject({
    items: [{reason: 'pack_purchase', bucket: 'pack', delta: 5}],
  });
});
