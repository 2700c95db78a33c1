import NetInfo from '@react-native-community/netinfo';
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {focusManager, onlineManager, QueryClient} from '@tanstack/react-query';
import {AppState} from 'react-native';
import {openAccountStorage} from '../utils/accountStorage';
import limitSongCache from './songs/limitSongCache';

const MAX_RETRY_COUNT = 1;

onlineManager.setEventListener(setOnline =>
  NetInfo.addEventListener(({isConnected}) => setOnline(isConnected !== false)),
);

focusManager.setEventListener(setFocused => {
  const subscription = AppState.addEventListener('change', state =>
    setFocused(state === 'active'),
  );
  return () => subscription.remove();
});

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Cached data is the offline library, so it never expires.
        gcTime: Infinity,
        retry: (retryCount, error) =>
          error.isTransient && retryCount < MAX_RETRY_COUNT,
      },
      // A paused mutation could spend a credit long after the user has left the screen.
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
}

/** Persists every query that has data, except those with `meta: {isPersisted: false}`. */
export function createPersistOptions(userId) {
  return {
    persister: createAsyncStoragePersister({
      storage: openAccountStorage(userId),
      key: 'queries',
      serialize: persistedClient =>
        JSON.stringify(limitSongCache(persistedClient)),
    }),
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({state, meta}) =>
        state.data !== undefined && meta?.isPersisted !== false,
    },
  };
}
