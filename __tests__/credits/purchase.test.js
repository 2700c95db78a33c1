import {screen} from '@testing-library/react-native';
import {
  acceptPurchases,
  createPlanWallet,
  EMPTY_WALLET,
  openCredits,
} from '../support/credits';
import {server, USER} from '../support/mockServer';
import {createServices, pressControl} from '../support/renderApp';
import createBilling, {createPurchase} from '../support/services/billing';

test("the selected pack's receipt is sent to the server", async () => {
  acceptPurchases({packCredits: 11}, 11);
  await openCredits();

  await pressControl('radio', '11 credits, $9.99, Save 8%');
  await pressControl('button', 'Buy 11 credits');

  expect(await screen.findByLabelText('You have 11 credits')).toBeOnTheScreen();
  expect(JSON.parse(server.history.post[0].data)).toEqual(
    createPurchase('pack_11'),
  );
});

test.each([
  [/^11 credits,/, /^11credits/],
  [/^Creator,/, /12 credits a month/],
])('the card %s counts in credits', async (name, expectedText) => {
  await openCredits();

  expect(await screen.findByRole('radio', {name})).toHaveTextContent(
    expectedText,
  );
});

test('a first plan confirms its name and credits', async () => {
  acceptPurchases(createPlanWallet({plan: 'creator'}, 12), 12);
  await openCredits();

  await pressControl('radio', /^Creator,/);
  await pressControl('button', 'Start Creator');

  expect(
    await screen.findByText("You're on Creator. 12 credits added."),
  ).toBeOnTheScreen();
});

test("credits that the store's notification granted first are confirmed too", async () => {
  acceptPurchases({packCredits: 5}, 0);
  await openCredits();

  await pressControl('button', 'Buy 5 credits');

  expect(await screen.findByText('5 credits added.')).toBeOnTheScreen();
});

test('a second tap does not open a second store sheet', async () => {
  const {billing} = await openCredits();
  billing.purchase.mockReturnValue(new Promise(() => {}));

  await pressControl('button', 'Buy 5 credits');
  await pressControl('button', 'Buy 5 credits');

  expect(billing.purchase).toHaveBeenCalledTimes(1);
});

test.each([
  ['purchase_cancelled', /You weren't charged/],
  ['purchase_pending', /waiting for approval/],
  ['purchase_failed', /couldn't complete this purchase/],
  ['E_UNKNOWN', /can't reach the store/],
])(
  'the store error %s is explained, and nothing is sent',
  async (code, expectedText) => {
    const {billing} = await openCredits();
    billing.purchase.mockRejectedValue({code});

    await pressControl('button', 'Buy 5 credits');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(server.history.post).toEqual([]);
  },
);

test('Retry loads the prices of a store that was unreachable', async () => {
  const services = createServices();
  services.billing.getProducts.mockRejectedValue({code: 'store_unavailable'});
  await openCredits(EMPTY_WALLET, services);
  await screen.findByText(/can't reach the store/);
  services.billing.getProducts = createBilling().getProducts;

  await pressControl('button', 'Retry');

  expect(
    await screen.findByText('$4.99, paid once. No subscription.'),
  ).toBeOnTheScreen();
});

test('a downgrade that would trim credits waits for confirmation', async () => {
  const {billing} = await openCredits(createPlanWallet({}, 50));
  await pressControl('radio', /^Creator,/);
  await pressControl('button', 'Switch to Creator');
  await screen.findByText(/you'd lose 26 credits/);
  expect(billing.purchase).not.toHaveBeenCalled();

  await pressControl('button', 'Switch anyway');

  expect(billing.purchase).toHaveBeenCalledWith('creator', {
    userId: USER.id,
    isDowngrade: true,
  });
});
