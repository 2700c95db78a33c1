import {act, screen} from '@testing-library/react-native';
import {acceptPurchases, openCredits} from '../support/credits';
import {server} from '../support/mockServer';
import {
  advanceTime,
  createServices,
  pressControl,
  renderApp,
  setOnline,
} from '../support/renderApp';
import {createPurchase} from '../support/services/billing';

const PURCHASE = createPurchase('pack_5');
const OTHER_PURCHASE = createPurchase('pack_11', 'transaction-2');
const OWNER_MISMATCH = {
  code: 'owner_mismatch',
  message: 'This purchase belongs to another account.',
};

function launchWithUnfinishedPurchases(...purchases) {
  const services = createServices();
  services.billing.getUnfinishedPurchases.mockResolvedValue(purchases);
  return renderApp(services);
}

function refuseOnlyOtherPurchase() {
  server.onPost('/billing/verify', OTHER_PURCHASE).reply(409, OWNER_MISMATCH);
  acceptPurchases({packCredits: 5}, 5);
}

async function payWithoutServer() {
  server.onPost('/billing/verify').networkError();
  const {billing} = await openCredits();
  billing.getUnfinishedPurchases.mockResolvedValue([PURCHASE]);
  await pressControl('button', 'Buy 5 credits');
  await screen.findByText(/Your payment is safe/);
  return billing;
}

test('a purchase stays unfinished while the server is unreachable', async () => {
  const billing = await payWithoutServer();

  await advanceTime(60000);

  expect(billing.finishPurchase).not.toHaveBeenCalled();
});

test('an unconfirmed purchase is credited once the server is back', async () => {
  await payWithoutServer();
  await advanceTime(1000);
  acceptPurchases({packCredits: 5}, 5);

  await advanceTime(15000);

  expect(screen.getByLabelText('You have 5 credits')).toBeOnTheScreen();
  expect(screen.queryByText(/Your payment is safe/)).toBeNull();
});

test('an unfinished purchase is credited and finished at launch', async () => {
  acceptPurchases({packCredits: 5}, 5);

  const {billing} = await launchWithUnfinishedPurchases(PURCHASE);

  expect(await screen.findByText('5 credits added.')).toBeOnTheScreen();
  expect(billing.finishPurchase.mock.calls).toEqual([[PURCHASE]]);
});

test('after an offline launch, a purchase is credited on reconnection', async () => {
  acceptPurchases({packCredits: 5}, 5);
  await setOnline(false);
  await launchWithUnfinishedPurchases(PURCHASE);

  await setOnline(true);

  expect(await screen.findByText('5 credits added.')).toBeOnTheScreen();
});

test('a payment that the store reports later is credited', async () => {
  acceptPurchases({packCredits: 5}, 5);
  const {billing} = await openCredits();
  const [notifyApp] = billing.subscribeToPurchases.mock.lastCall;
  billing.getUnfinishedPurchases.mockResolvedValue([PURCHASE]);

  await act(notifyApp);

  expect(await screen.findByLabelText('You have 5 credits')).toBeOnTheScreen();
});

test("another account's purchase stays unfinished and blocks no other", async () => {
  refuseOnlyOtherPurchase();

  const {billing} = await launchWithUnfinishedPurchases(
    OTHER_PURCHASE,
    PURCHASE,
  );
  await advanceTime(60000);

  expect(billing.finishPurchase.mock.calls).toEqual([[PURCHASE]]);
});

test.each([
  [[], 'There was nothing to restore.'],
  [[PURCHASE], 'Your purchases are restored.'],
  [[OTHER_PURCHASE], OWNER_MISMATCH.message],
  [[OTHER_PURCHASE, PURCHASE], 'Your purchases are restored.'],
])(
  'Restore purchases reports its result (%#)',
  async (purchases, expectedText) => {
    refuseOnlyOtherPurchase();
    const {billing} = await openCredits();
    billing.restore.mockResolvedValue(purchases);

    await pressControl('button', 'Restore purchases');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);
