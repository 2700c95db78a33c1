/** The part of expo-notifications that the app uses. As on a phone, it remembers the last tap. */
import {EventEmitter} from 'node:events';

const emitter = new EventEmitter();
let lastResponse = null;

function addListener(eventName, listener) {
  emitter.on(eventName, listener);
  return {remove: () => emitter.off(eventName, listener)};
}

export const getDevicePushTokenAsync = async () => ({
  type: 'ios',
  data: 'a1b2',
});
export const unregisterForNotificationsAsync = jest.fn(async () => {});
export const dismissAllNotificationsAsync = jest.fn(async () => {});
export const getLastNotificationResponse = () => lastResponse;
export const addNotificationReceivedListener = listener =>
  addListener('receipt', listener);
export const addNotificationResponseReceivedListener = listener =>
  addListener('tap', listener);

export function clearLastNotificationResponse() {
  lastResponse = null;
}

export function emitTap(notification) {
  lastResponse = {notification};
  emitter.emit('tap', lastResponse);
}

export function emitReceipt(notification) {
  emitter.emit('receipt', notification);
}

export function resetMock() {
  lastResponse = null;
  emitter.removeAllListeners();
}
