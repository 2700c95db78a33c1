import AsyncStorage from '@react-native-async-storage/async-storage';
import {nanoid} from '@reduxjs/toolkit';
import axios from 'axios';

const STORAGE_KEY = 'fake-store';
// EVENT_TOKEN in server/dev/store.py, which also defines the fields of a receipt.
const EVENT_HEADERS = {Authorization: 'Bearer fake-store'};
const PRICES = {
  creator: 9.99,
  creator_plus: 19.99,
  studio: 29.99,
  pack_5: 5.99,
  pack_11: 11.99,
  pack_24: 22.99,
};
const INITIAL_STATE = {
  isUnreachable: false,
  unfinishedReceipts: [],
  pendingReceipt: null,
  lastReceipt: null,
  subscriptionReceipt: null,
};

function createStoreError(code) {
  return Object.assign(new Error(`The fake store rejected with code=${code}`), {
    code,
  });
}

function getProduct(productId) {
  const price = PRICES[productId];
  return {productId, price, displayPrice: `$${price}`};
}

function convertToPurchase(receipt) {
  const {productId, transactionId} = receipt;
  return {
    store: 'apple',
    productId,
    transactionId,
    receipt: JSON.stringify(receipt),
  };
}

/**
 * A BillingService that charges nothing. FakeStoreSheet decides each payment's outcome and sends
 * the store's events. Like a real store's, its state belongs to the device and survives a restart.
 */
export default class FakeBilling {
  store = 'apple';
  listeners = new Set();

  /** Set by FakeStoreSheet. Shows the sheet, and resolves to the outcome chosen in it. */
  presentSheet = null;

  constructor({apiUrl}) {
    this.eventsUrl = `${apiUrl}/billing/events`;
  }

  async getProducts(productIds = Object.keys(PRICES)) {
    await this.checkReachability();
    return productIds.map(getProduct);
  }

  async purchase(productId, {userId, isDowngrade}) {
    await this.checkReachability();
    const outcome = await this.presentSheet({product: getProduct(productId)});
    if (outcome === 'cancelled' || outcome === 'failed') {
      throw createStoreError(`purchase_${outcome}`);
    }
    const {subscriptionReceipt} = await this.loadState();
    const isPlan = !productId.startsWith('pack_');
    const isPlanChange = isPlan && subscriptionReceipt?.userId === userId;
    if (isPlanChange && isDowngrade) {
      await this.changeSubscription({status: 'active', nextPlan: productId});
      return convertToPurchase(subscriptionReceipt);
    }
    const receipt = {productId, userId};
    if (isPlan) {
      receipt.subscriptionId = isPlanChange
        ? subscriptionReceipt.subscriptionId
        : nanoid();
    }
    if (outcome === 'pending') {
      await this.updateState({pendingReceipt: receipt});
      throw createStoreError('purchase_pending');
    }
    return this.addUnfinishedReceipt(await this.recordPayment(receipt));
  }

  async restore() {
    await this.checkReachability();
    const {unfinishedReceipts, subscriptionReceipt} = await this.loadState();
    return [...unfinishedReceipts, subscriptionReceipt]
      .filter(Boolean)
      .map(convertToPurchase);
  }

  async openManage() {
    const runAction = await this.presentSheet({state: await this.loadState()});
    await runAction?.();
  }

  async getUnfinishedPurchases() {
    return (await this.loadState()).unfinishedReceipts.map(convertToPurchase);
  }

  async finishPurchase({transactionId}) {
    const {unfinishedReceipts} = await this.loadState();
    await this.updateState({
      unfinishedReceipts: unfinishedReceipts.filter(
        receipt => receipt.transactionId !== transactionId,
      ),
    });
  }

  subscribeToPurchases(listener) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  // Simulations of what a store does by itself.

  async approvePendingPurchase() {
    const {pendingReceipt} = await this.loadState();
    await this.updateState({pendingReceipt: null});
    await this.recordPayment(pendingReceipt);
    await this.replayLastTransaction();
  }

  async replayLastTransaction() {
    await this.addUnfinishedReceipt((await this.loadState()).lastReceipt);
    this.listeners.forEach(listener => listener());
  }

  async refundLastTransaction() {
    const {lastReceipt, subscriptionReceipt} = await this.loadState();
    if (lastReceipt.transactionId === subscriptionReceipt?.transactionId) {
      await this.updateState({subscriptionReceipt: null});
    }
    await this.sendEvent({...lastReceipt, status: 'expired', isRefunded: true});
  }

  async renewSubscription() {
    const {productId, nextPlan, userId, subscriptionId} = (
      await this.loadState()
    ).subscriptionReceipt;
    await this.sendEvent(
      await this.recordPayment({
        productId: nextPlan ?? productId,
        userId,
        subscriptionId,
      }),
    );
  }

  /** @param {{status: 'active' | 'canceled' | 'grace' | 'expired', nextPlan?: string}} changes */
  async changeSubscription(changes) {
    const receipt = {
      ...(await this.loadState()).subscriptionReceipt,
      ...changes,
    };
    await this.updateState({
      subscriptionReceipt: changes.status === 'expired' ? null : receipt,
    });
    await this.sendEvent(receipt);
  }

  // Internals.

  async loadState() {
    return {
      ...INITIAL_STATE,
      ...JSON.parse(await AsyncStorage.getItem(STORAGE_KEY)),
    };
  }

  async updateState(changes) {
    const state = {...(await this.loadState()), ...changes};
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(state));
  }

  async checkReachability() {
    if ((await this.loadState()).isUnreachable) {
      throw createStoreError('store_unavailable');
    }
  }

  async recordPayment(fields) {
    const receipt = {
      ...fields,
      transactionId: nanoid(),
      observedAt: new Date().toISOString(),
    };
    await this.updateState({
      lastReceipt: receipt,
      ...(receipt.subscriptionId && {subscriptionReceipt: receipt}),
    });
    return receipt;
  }

  async addUnfinishedReceipt(receipt) {
    const {unfinishedReceipts} = await this.loadState();
    await this.updateState({
      unfinishedReceipts: [...unfinishedReceipts, receipt],
    });
    return convertToPurchase(receipt);
  }

  async sendEvent(receipt) {
    const signedPayload = JSON.stringify({
      ...receipt,
      observedAt: new Date().toISOString(),
    });
    await axios.post(this.eventsUrl, {signedPayload}, {headers: EVENT_HEADERS});
  }
}
