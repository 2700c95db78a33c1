/**
 * A plan or pack of the catalog, joined with the store's price.
 * @typedef {object} Offer
 * @property {string} id
 * @property {number} credits For a plan, the monthly amount.
 * @property {string} [name] Plans only.
 * @property {number} [rolloverCap] Plans only.
 * @property {string} [displayPrice] Undefined unless the store has answered and sells the product.
 * @property {number} savingPercent A credit's price against that in the smallest offer of its kind.
 */

export const MISSING_PRICE = '–';
const MIN_SAVING_PERCENT = 5;

function joinPrices(items, products) {
  const offers = items.map(item => {
    const product = products.find(({productId}) => productId === item.id);
    return {
      ...item,
      displayPrice: product?.displayPrice,
      price: product?.price,
    };
  });
  return offers.map(offer => ({
    ...offer,
    savingPercent: calculateSavingPercent(offer, offers[0]),
  }));
}

function calculateSavingPercent(offer, baseOffer) {
  if (!offer.price || !baseOffer.price) {
    return 0;
  }
  const priceAtBaseRate = (baseOffer.price / baseOffer.credits) * offer.credits;
  const percent = Math.floor(100 * (1 - offer.price / priceAtBaseRate));
  return percent >= MIN_SAVING_PERCENT ? percent : 0;
}

/** @returns {{plans: Offer[], packs: Offer[]}} */
export function buildOffers(catalog, products = []) {
  const plans = catalog.plans.map(plan => ({
    ...plan,
    credits: plan.monthlyCredits,
  }));
  return {
    plans: joinPrices(plans, products),
    packs: joinPrices(catalog.packs, products),
  };
}

export function findOffer({plans, packs}, offerId) {
  return [...plans, ...packs].find(({id}) => id === offerId);
}

export function formatSaving({savingPercent}) {
  return savingPercent > 0 ? `Save ${savingPercent}%` : undefined;
}
