import {ApiError} from '../errors';

const MESSAGES = {
  purchase_cancelled: "Purchase cancelled. You weren't charged.",
  purchase_pending:
    "Your payment is waiting for approval. We'll add the credits as soon as it goes through.",
  purchase_unconfirmed:
    "Your payment is safe. We'll add the credits as soon as we can confirm it.",
  purchase_failed: "The store couldn't complete this purchase. Try again.",
  already_owned:
    'You already bought this. If the credits are missing, choose Restore purchases.',
  store_unavailable: "We can't reach the store right now. Try again soon.",
};

/** @param {keyof MESSAGES} code */
export function createBillingError(code) {
  return new ApiError({code, message: MESSAGES[code]});
}

/** Awaits a BillingService call, and converts its rejection to an ApiError. */
export async function awaitStore(storeCall) {
  try {
    return await storeCall;
  } catch ({code}) {
    throw createBillingError(code in MESSAGES ? code : 'store_unavailable');
  }
}
