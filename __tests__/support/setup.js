import AsyncStorage from '@react-native-async-storage/async-storage';
import {notifyManager, onlineManager} from '@tanstack/react-query';
import {act, configure} from '@testing-library/react-native';
import './FakeWebSocket';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-image', () => {
  const {Image} = require('react-native');
  return {
    Image: Object.assign(Image, {
      clearDiskCache: jest.fn(),
      clearMemoryCache: jest.fn(),
    }),
  };
});
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
  BottomSheetModal: require('./FakeBottomSheetModal').default,
  BottomSheetModalProvider: require('@gorhom/portal').PortalProvider,
}));

// Testing Library advances fake timers while it waits, so timeouts do not depend on machine load.
configure({asyncUtilTimeout: 4000});
notifyManager.setNotifyFunction(notify => act(notify));

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});
