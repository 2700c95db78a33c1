import {configureStore} from '@reduxjs/toolkit';
import {
  FLUSH,
  PAUSE,
  PERSIST,
  persistReducer,
  persistStore,
  PURGE,
  REGISTER,
  REHYDRATE,
} from 'redux-persist';
import {openAccountStorage} from '../utils/accountStorage';
import downloadsReducer from './slices/downloads';
import draftReducer from './slices/draft';
import playerReducer from './slices/player';

// Increment with a redux-persist migration whenever a persisted slice changes shape.
const FORMAT_VERSION = 1;

export function createAccountStore(userId) {
  const storage = openAccountStorage(userId);

  function persistSlice(key, reducer) {
    // timeout: 0 waits for a slow read; the default would replace the stored state after 5 s.
    return persistReducer(
      {
        key,
        keyPrefix: '',
        storage,
        version: FORMAT_VERSION,
        timeout: 0,
      },
      reducer,
    );
  }

  const store = configureStore({
    reducer: {
      downloads: persistSlice('downloads', downloadsReducer),
      draft: persistSlice('draft', draftReducer),
      player: playerReducer,
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        serializableCheck: {
          ignoredActions: [FLUSH, PAUSE, PERSIST, PURGE, REGISTER, REHYDRATE],
        },
      }),
  });
  return {store, persistor: persistStore(store)};
}
