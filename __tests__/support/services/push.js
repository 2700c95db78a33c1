export const DEVICE_REGISTRATION = {platform: 'ios', token: 'device-token'};

/** The user has not been prompted yet, and grants the permission when prompted. */
export default function createPush() {
  let permission = 'undetermined';
  return {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => {
      permission = 'granted';
    }),
    openSettings: jest.fn(async () => {}),
    register: jest.fn(async () => DEVICE_REGISTRATION),
    unregister: jest.fn(async () => {}),
    subscribeToTaps: jest.fn(() => jest.fn()),
    subscribeToForegroundNotices: jest.fn(() => jest.fn()),
  };
}
