import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import {useState} from 'react';
import {Provider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';
import {createPersistOptions, createQueryClient} from '../api/queryClient';
import {createAccountStore} from '../stores';

/** Provides one account's store and query cache. Mount it with `key={userId}`. */
export default function AccountDataProvider({userId, children}) {
  const [{store, persistor}] = useState(() => createAccountStore(userId));
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(userId));

  return (
    <Provider store={store}>
      <PersistQueryClientProvider
        client={queryClient}
        persistOptions={persistOptions}>
        <PersistGate persistor={persistor}>{children}</PersistGate>
      </PersistQueryClientProvider>
    </Provider>
  );
}
