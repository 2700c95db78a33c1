import {readFileSync} from 'node:fs';
import {DeviceEventEmitter, NativeModules} from 'react-native';
import createBilling from '../../src/services/billing';
import {createPurchase} from '../support/services/billing';

const METHOD_NAMES = [
  'getProducts',
  'purchase',
  'restore',
  'openManage',
  'getUnfinishedPurchases',
  'finishPurchase',
];

beforeEach(() => {
  NativeModules.KeepsongBilling = Object.fromEntries(
    [...METHOD_NAMES, 'addListener', 'removeListeners'].map(name => [
      name,
      jest.fn(),
    ]),
  );
});

test('a purchase passes the buyer and the kind of plan change', () => {
  createBilling().purchase('creator', {userId: 'user-1', isDowngrade: true});

  expect(NativeModules.KeepsongBilling.purchase).toHaveBeenCalledWith(
    'creator',
    'user-1',
    true,
  );
});

test('a purchase is finished by its transaction id', () => {
  createBilling().finishPurchase(createPurchase('pack_5', '42'));

  expect(NativeModules.KeepsongBilling.finishPurchase).toHaveBeenCalledWith(
    '42',
  );
});

test('a listener receives native events until it unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = createBilling().subscribeToPurchases(listener);

  DeviceEventEmitter.emit('purchasesUpdated');
  unsubscribe();
  DeviceEventEmitter.emit('purchasesUpdated');

  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([
  ['ios/Keepsong/Billing/KeepsongBilling.swift', /@objc func (\w+)/g],
  [
    'ios/Keepsong/Billing/KeepsongBillingExports.m',
    /RCT_EXTERN_METHOD\((\w+)/g,
  ],
  [
    'android/app/src/main/java/app/keepsong/billing/BillingModule.kt',
    /@ReactMethod\s+fun (\w+)/g,
  ],
])('%s exports every method', (path, pattern) => {
  const matches = [...readFileSync(path, 'utf8').matchAll(pattern)];

  expect(matches.map(match => match[1])).toEqual(
    expect.arrayContaining(METHOD_NAMES),
  );
});
