import {NativeEventEmitter, NativeModules, Platform} from 'react-native';

/** @typedef {import('../api/schema').components['schemas']['PurchaseRequest']} Purchase */

/**
 * A call rejects with an error whose `code` is listed in src/api/billing/errors.js.
 * @typedef {object} BillingService
 * @property {'apple' | 'google'} store
 * @property {(productIds: string[]) => Promise<{productId: string, displayPrice: string, price: number}[]>} getProducts
 * @property {(productId: string, options: {userId: string, isDowngrade: boolean}) => Promise<Purchase>} purchase
 * @property {() => Promise<Purchase[]>} restore Unfinished purchases and the current subscription.
 * @property {() => Promise<void>} openManage Opens the store's subscription settings.
 * @property {() => Promise<Purchase[]>} getUnfinishedPurchases Never prompts the user.
 * @property {(purchase: Purchase) => Promise<void>} finishPurchase
 * @property {(listener: () => void) => () => void} subscribeToPurchases Reports a payment that no
 *   call of `purchase` awaits, such as a renewal. Returns a function that unsubscribes.
 */

/**
 * Wraps the native module in ios/Keepsong/Billing and the app.keepsong.billing package.
 * @returns {BillingService}
 */
export default function createBilling() {
  const nativeModule = NativeModules.KeepsongBilling;
  const emitter = new NativeEventEmitter(nativeModule);

  return {
    store: Platform.select({ios: 'apple', android: 'google'}),
    getProducts: productIds => nativeModule.getProducts(productIds),
    purchase: (productId, {userId, isDowngrade}) =>
      nativeModule.purchase(productId, userId, isDowngrade),
    restore: () => nativeModule.restore(),
    openManage: () => nativeModule.openManage(),
    getUnfinishedPurchases: () => nativeModule.getUnfinishedPurchases(),
    finishPurchase: ({transactionId}) =>
      nativeModule.finishPurchase(transactionId),
    subscribeToPurchases(listener) {
      const subscription = emitter.addListener('purchasesUpdated', listener);
      return () => subscription.remove();
    },
  };
}
