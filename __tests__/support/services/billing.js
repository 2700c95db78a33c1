const PRICES = {
  creator: 9.99,
  creator_plus: 19.99,
  studio: 29.99,
  pack_5: 4.99,
  pack_11: 9.99,
  pack_24: 19.99,
};

export function createPurchase(productId, transactionId = 'transaction-1') {
  return {
    store: 'apple',
    productId,
    transactionId,
    receipt: `receipt-${transactionId}`,
  };
}

/** A store in which every purchase succeeds and none is unfinished. */
export default function createBilling() {
  return {
    store: 'apple',
    getProducts: jest.fn(async productIds =>
      productIds.map(productId => ({
        productId,
        price: PRICES[productId],
        displayPrice: `$${PRICES[productId]}`,
      })),
    ),
    purchase: jest.fn(async productId => createPurchase(productId)),
    restore: jest.fn(async () => []),
    openManage: jest.fn(async () => {}),
    getUnfinishedPurchases: jest.fn(async () => []),
    finishPurchase: jest.fn(async () => {}),
    subscribeToPurchases: jest.fn(() => jest.fn()),
  };
}
