import {client} from '../client';
import {creditKeys} from '../credits';

/** @typedef {import('../schema').components['schemas']['PurchaseRequest']} Purchase */

// Sending the same receipt from the same account again cannot change these answers.
const REFUSAL_CODES = ['invalid_receipt', 'owner_mismatch'];

export function isRefusal(error) {
  return REFUSAL_CODES.includes(error.code);
}

/**
 * Has the server credit `purchase`, and only then finishes it. Until it is finished, the store
 * keeps it through crashes and reinstalls. Returns the number of credits granted.
 * @param {Purchase} purchase
 */
export async function deliverPurchase(billing, queryClient, purchase) {
  const {data} = await client.post('/billing/verify', purchase);
  const {grantedCredits, ...wallet} = data;
  // A response to an earlier request must not overwrite the new wallet.
  await queryClient.cancelQueries({queryKey: creditKeys.all});
  queryClient.setQueryData(creditKeys.wallet, wallet);
  queryClient.invalidateQueries({queryKey: creditKeys.ledger});
  await billing.finishPurchase(purchase);
  return grantedCredits;
}

/** Delivers every purchase, even if some fail. Sequential, so that the last wallet is the newest. */
export async function deliverPurchases(billing, queryClient, purchases) {
  const result = {deliveredCount: 0, grantedCredits: 0, errors: []};
  for (const purchase of purchases) {
    try {
      result.grantedCredits += await deliverPurchase(
        billing,
        queryClient,
        purchase,
      );
      result.deliveredCount += 1;
    } catch (error) {
      result.errors.push(error);
    }
  }
  return result;
}
