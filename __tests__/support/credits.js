import {screen} from '@testing-library/react-native';
import {server} from './mockServer';
import {
  advanceTime,
  createServices,
  pressControl,
  renderApp,
} from './renderApp';

export const EMPTY_WALLET = {
  planCredits: 0,
  packCredits: 0,
  subscription: null,
};

export function createPlanWallet(subscriptionFields, planCredits = 2) {
  const subscription = {
    plan: 'creator_plus',
    store: 'apple',
    status: 'active',
    periodEnd: new Date(2099, 1, 2, 12).toISOString(),
    nextPlan: null,
    ...subscriptionFields,
  };
  return {planCredits, packCredits: 5, subscription};
}

/** Has the server accept each receipt, and answer with the changed wallet from then on. */
export function acceptPurchases(walletFields, grantedCredits) {
  const wallet = {...EMPTY_WALLET, ...walletFields};
  server.onPost('/billing/verify').reply(() => {
    server.onGet('/credits').reply(200, wallet);
    return [200, {...wallet, grantedCredits}];
  });
}

export async function openCredits(
  wallet = EMPTY_WALLET,
  services = createServices(),
) {
  server.onGet('/credits').reply(200, wallet);
  await renderApp(services);
  await pressControl('tab', 'Credits');
  await screen.findByRole('heading', {name: /^You have/});
  await advanceTime(100);
  return services;
}
