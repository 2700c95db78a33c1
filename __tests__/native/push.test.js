import notifee, {AuthorizationStatus} from '@notifee/react-native';
import * as Notifications from 'expo-notifications';
import {Platform} from 'react-native';
import createPush from '../../src/services/push';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('expo-notifications', () => require('./support/notificationsMock'));

// The shape that expo-notifications gives both the APNs and the FCM payload.
const NOTIFICATION = {
  request: {content: {data: {songId: 'song-1', versionNumber: '2'}}},
};
const EXPECTED_NOTICE = {songId: 'song-1', versionNumber: 2};

const push = createPush();
const listener = jest.fn();

function setAuthorizationStatus(platform, statusName) {
  jest.replaceProperty(Platform, 'OS', platform);
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[statusName],
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.resetMock();
  notifee.getChannel.mockResolvedValue(null);
});

describe('the permission', () => {
  test.each([
    ['ios', 'NOT_DETERMINED', 'undetermined'],
    ['ios', 'DENIED', 'denied'],
    ['ios', 'AUTHORIZED', 'granted'],
    ['ios', 'PROVISIONAL', 'granted'],
    ['android', 'DENIED', 'undetermined'],
    ['android', 'AUTHORIZED', 'granted'],
  ])('on %s, %s is %s', async (platform, statusName, expected) => {
    setAuthorizationStatus(platform, statusName);

    expect(await push.getPermission()).toBe(expected);
  });

  test('is denied on Android once the user has refused the prompt', async () => {
    setAuthorizationStatus('android', 'DENIED');

    await push.requestPermission();

    expect(await push.getPermission()).toBe('denied');
  });

  test('is denied on Android while the channel is blocked', async () => {
    setAuthorizationStatus('android', 'AUTHORIZED');
    notifee.getChannel.mockResolvedValue({blocked: true});

    expect(await push.getPermission()).toBe('denied');
  });
});

describe('registration', () => {
  test("creates the server's channel and returns the device token", async () => {
    expect(await push.register()).toEqual({platform: 'ios', token: 'a1b2'});
    expect(notifee.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({id: 'song_ready'}),
    );
  });

  test('ends even if the token cannot be deleted offline', async () => {
    Notifications.unregisterForNotificationsAsync.mockRejectedValueOnce(
      new Error('SERVICE_NOT_AVAILABLE'),
    );

    await push.unregister();

    expect(notifee.deleteChannel).toHaveBeenCalledWith('song_ready');
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  });
});

describe('a tap', () => {
  test('is reported while the app runs', () => {
    push.subscribeToTaps(listener);

    Notifications.emitTap(NOTIFICATION);

    expect(listener.mock.calls).toEqual([[EXPECTED_NOTICE]]);
  });

  test('that launched the app is reported to the first subscriber only', () => {
    Notifications.emitTap(NOTIFICATION);

    push.subscribeToTaps(listener)();
    push.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([[EXPECTED_NOTICE]]);
  });

  test('on a notification without a song is ignored', () => {
    push.subscribeToTaps(listener);

    Notifications.emitTap({request: {content: {data: null}}});

    expect(listener).not.toHaveBeenCalled();
  });
});

test('a notice that arrives in the foreground is reported', () => {
  push.subscribeToForegroundNotices(listener);

  Notifications.emitReceipt(NOTIFICATION);

  expect(listener.mock.calls).toEqual([[EXPECTED_NOTICE]]);
});
