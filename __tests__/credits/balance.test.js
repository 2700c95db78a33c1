import {screen} from '@testing-library/react-native';
import {createPlanWallet, EMPTY_WALLET, openCredits} from '../support/credits';
import {server} from '../support/mockServer';
import {pressControl, renderApp, setOnline} from '../support/renderApp';

test('the balance is split into plan and pack credits', async () => {
  await openCredits(createPlanWallet());

  expect(screen.getByLabelText('You have 7 credits')).toBeOnTheScreen();
  expect(screen.getByLabelText('Plan credits: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Pack credits: 5')).toBeOnTheScreen();
});

test.each([
  [{}, 'Creator Plus · renews 2 Feb 2099 · rolls over up to 84'],
  [{nextPlan: 'creator'}, 'Changes to Creator when it renews.'],
  [{status: 'grace'}, 'Creator Plus · renewal on hold · rolls over up to 84'],
  [{status: 'canceled'}, 'Creator Plus · ends 2 Feb 2099'],
])('the subscription %j is described as "%s"', async (fields, expectedText) => {
  await openCredits(createPlanWallet(fields));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['active', 'Manage subscription'],
  ['grace', 'Check payment'],
  ['canceled', 'Keep my plan'],
])(
  "with the status %s, %s opens the store's settings",
  async (status, title) => {
    const {billing} = await openCredits(createPlanWallet({status}));

    await pressControl('button', title);

    expect(billing.openManage).toHaveBeenCalledTimes(1);
  },
);

test('Retry loads a wallet that failed to load', async () => {
  server.onGet('/credits').networkError();
  await renderApp();
  await pressControl('tab', 'Credits');
  await screen.findByText("That didn't load");
  server.onGet('/credits').reply(200, EMPTY_WALLET);

  await pressControl('button', 'Retry');

  expect(await screen.findByLabelText('You have 0 credits')).toBeOnTheScreen();
});

test('offline, the balance stays and buying is disabled', async () => {
  await openCredits(createPlanWallet());

  await setOnline(false);

  expect(screen.getByLabelText('You have 7 credits')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Buy 5 credits'})).toBeDisabled();
});
