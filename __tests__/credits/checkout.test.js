import describeCheckout from '../../src/components/feature/credits/checkout';
import {
  buildOffers,
  findOffer,
} from '../../src/components/feature/credits/offers';
import catalog from '../support/catalog.json';
import {createPlanWallet} from '../support/credits';

const PRICES = {
  creator: 12,
  creator_plus: 21,
  studio: 44,
  pack_5: 5,
  pack_11: 12,
};
const OFFERS = buildOffers(
  catalog,
  Object.entries(PRICES).map(([productId, price]) => ({
    productId,
    price,
    displayPrice: `${price} €`,
  })),
);

function getCheckout(offerId, subscriptionFields, planCredits) {
  const wallet = createPlanWallet(subscriptionFields, planCredits);
  return describeCheckout(findOffer(OFFERS, offerId), OFFERS, wallet, 'apple');
}

test.each([
  ['pack_5', {store: 'google'}, 'buy'],
  ['pack_24', {}, 'unavailable'],
  ['studio', {}, 'buy'],
  ['creator', {}, 'downgrade'],
  ['creator_plus', {}, 'manage'],
  ['creator', {nextPlan: 'creator'}, 'manage'],
  ['creator', {status: 'expired'}, 'buy'],
  ['studio', {store: 'google'}, 'unavailable'],
  ['creator', {store: 'google', status: 'canceled'}, 'buy'],
])(
  '%s with the Creator Plus subscription %j has the action %s',
  (offerId, fields, expectedAction) => {
    expect(getCheckout(offerId, fields).action).toBe(expectedAction);
  },
);

test('a downgrade warns only if the next grant would pass the new cap', () => {
  expect(getCheckout('creator', {}, 24).warning).toBeUndefined();
  expect(getCheckout('creator', {}, 25).warning).toContain('lose 1 credit ');
});

test('a downgrade states its price and start date', () => {
  expect(getCheckout('creator').terms).toBe(
    '12 € a month from 2\u00A0Feb\u00A02099, until you cancel.',
  );
});

test("a saving comes from the store's prices", () => {
  expect(findOffer(OFFERS, 'creator_plus').savingPercent).toBe(25);
});

test.each([
  ['small', 'studio'],
  ['negative', 'pack_11'],
  ['unknown', 'pack_24'],
])('a saving that is %s is omitted', (description, offerId) => {
  expect(findOffer(OFFERS, offerId).savingPercent).toBe(0);
});
