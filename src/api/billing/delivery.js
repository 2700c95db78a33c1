import {client} from '../client';
import {creditKeys} from '../credits';

/** @typedef {import('../schema').components['schemas']['PurchaseRequest']} Purchase */
/** @typedef {import('../schema').components['schemas']['PurchaseResult']} PurchaseResult */

// Sending the same receipt from the same account again cannot change these answers.
const REFUSAL_CODES = ['invalid_receipt', 'owner_mismatch'];

export function isRefusal(error) {
  return REFUSAL_CODES.includes(error.code);
}

/**
 * Has the server credit `purchase`, and only then finishes it. Until it is finished, the store
 * keeps it through crashes and reinstalls.
 * @param {Purchase} purchase
 * @returns {Promise<PurchaseResult>}
 */
export async function deliverPurchase(billing, queryClient, purchase) {
  const {data} = await client.post('/billing/verify', purchase);
  const {grantedCredits, ...wallet} = data;
  // A response to an earlier request must not overwrite the new wallet.
  await queryClient.cancelQueries({queryKey: creditKeys.all});
  queryClient.setQueryData(creditKeys.wallet, wallet);
  queryClient.invalidateQueries({queryKey: creditKeys.ledger});
  await billing.finishPurchase(purchase);
  return data;
}

/** Delivers every purchase, even if some fail. Sequential, so that the last wallet is the newest. */
export async function deliverPurchases(billing, queryClient, purchases) {
  const result = {deliveredCount: 0, grantedCredits: 0, errors: []};
  for (const purchase of purchases) {
    try {
      const {grantedCredits} = await deliverPurchase(
        billing,
        queryClient,
        purchase,
      );
      result.grantedCredits += grantedCredits;
      result.deliveredCount += 1;
    } catch (error) {
      result.errors.push(error);
    }
  }
  return result;
}
