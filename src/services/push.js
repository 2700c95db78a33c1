import notifee, {
  AndroidImportance,
  AuthorizationStatus,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import {Linking, Platform} from 'react-native';

/**
 * @typedef {{songId: string, versionNumber: number}} ReadyNotice
 *
 * @typedef {object} PushService
 * @property {() => Promise<'undetermined' | 'granted' | 'denied'>} getPermission
 * @property {() => Promise<void>} requestPermission Shows the system's prompt.
 * @property {() => Promise<void>} openSettings
 * @property {() => Promise<{platform: string, token: string}>} register Lets notices reach this phone.
 * @property {() => Promise<void>} unregister Stops notices, offline too, and removes delivered ones.
 * @property {(listener: (notice: ReadyNotice) => void) => () => void} subscribeToTaps Also reports
 *   the tap that launched the app. Returns a function that unsubscribes.
 * @property {(listener: (notice: ReadyNotice) => void) => () => void} subscribeToForegroundNotices
 *   Reports notices that arrive while the app is open, which the system does not show.
 */

// The server sends to this channel id, and ReadyNoticeService.kt drops notices while it is absent.
const ANDROID_CHANNEL = {
  id: 'song_ready',
  name: 'Finished songs',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};
const HAS_PROMPTED_KEY = 'install:hasPromptedForNotifications';

async function getPermission() {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
    const channel = await notifee.getChannel(ANDROID_CHANNEL.id);
    return channel?.blocked ? 'denied' : 'granted';
  }
  // Android reports DENIED before the first prompt too.
  const hasPrompted =
    Platform.OS === 'android'
      ? await AsyncStorage.getItem(HAS_PROMPTED_KEY)
      : authorizationStatus === AuthorizationStatus.DENIED;
  return hasPrompted ? 'denied' : 'undetermined';
}

async function requestPermission() {
  await notifee.requestPermission();
  await AsyncStorage.setItem(HAS_PROMPTED_KEY, 'true');
}

function openSettings() {
  return Platform.OS === 'android'
    ? notifee.openNotificationSettings()
    : Linking.openSettings();
}

async function register() {
  await notifee.createChannel(ANDROID_CHANNEL);
  const {type, data} = await Notifications.getDevicePushTokenAsync();
  return {platform: type, token: data};
}

async function unregister() {
  Notifications.clearLastNotificationResponse();
  // Android needs a connection to delete its token, but not to delete the channel.
  await Promise.allSettled([
    notifee.deleteChannel(ANDROID_CHANNEL.id),
    Notifications.dismissAllNotificationsAsync(),
    Notifications.unregisterForNotificationsAsync(),
  ]);
}

function reportNotice({request}, listener) {
  const {songId, versionNumber} = request.content.data ?? {};
  if (songId) {
    listener({songId, versionNumber: Number(versionNumber)});
  }
}

function subscribeToTaps(listener) {
  function handleResponse({notification}) {
    Notifications.clearLastNotificationResponse();
    reportNotice(notification, listener);
  }
  const subscription =
    Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  return () => subscription.remove();
}

function subscribeToForegroundNotices(listener) {
  const subscription = Notifications.addNotificationReceivedListener(
    notification => reportNotice(notification, listener),
  );
  return () => subscription.remove();
}

/**
 * notifee handles the permission and the channel; expo-notifications the token, receipt and taps.
 * @returns {PushService}
 */
export default function createPush() {
  return {
    getPermission,
    requestPermission,
    openSettings,
    register,
    unregister,
    subscribeToTaps,
    subscribeToForegroundNotices,
  };
}
