/**
 * The storage key `dev:pushPermission` holds the permission. The window events `dev:noticeTap` and
 * `dev:foregroundNotice` deliver the notice in their `detail`.
 */
const PERMISSION_KEY = 'dev:pushPermission';

async function grantPermission() {
  localStorage.setItem(PERMISSION_KEY, 'granted');
}

function subscribeToEvent(eventName, listener) {
  const handleEvent = event => listener(event.detail);
  window.addEventListener(eventName, handleEvent);
  return () => window.removeEventListener(eventName, handleEvent);
}

export default function createPush() {
  return {
    getPermission: async () =>
      localStorage.getItem(PERMISSION_KEY) ?? 'undetermined',
    requestPermission: grantPermission,
    openSettings: grantPermission,
    register: async () => ({platform: 'ios', token: 'browser-preview'}),
    unregister: async () => {},
    subscribeToTaps: listener => subscribeToEvent('dev:noticeTap', listener),
    subscribeToForegroundNotices: listener =>
      subscribeToEvent('dev:foregroundNotice', listener),
  };
}
