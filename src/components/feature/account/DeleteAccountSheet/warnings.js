import STORE_NAMES from '../../../../utils/storeNames';

const RENEWING_STATUSES = ['active', 'grace'];

function describeCredits(count, bucket) {
  return `${count} unused ${bucket} ${count === 1 ? 'credit' : 'credits'}`;
}

/** `wallet` is undefined until it has loaded. */
export function describeLosses(wallet) {
  const lostCredits = [
    wallet?.packCredits && describeCredits(wallet.packCredits, 'pack'),
    wallet?.planCredits && describeCredits(wallet.planCredits, 'plan'),
  ].filter(Boolean);
  const credits = lostCredits.join(' and ') || 'any unused pack credits';
  return `Your songs, downloads and shared links are removed for good, and you lose ${credits}.`;
}

export function describeSubscription(subscription) {
  if (!RENEWING_STATUSES.includes(subscription?.status)) {
    return 'If you have a subscription, it continues until you cancel it in the store.';
  }
  const storeName = STORE_NAMES[subscription.store];
  return `Your subscription continues. You'll keep paying until you cancel it in ${storeName}.`;
}
