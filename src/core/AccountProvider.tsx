import {QueryClient} from '@tanstack/react-query';
import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import {useState, type ReactNode} from 'react';
import {createAccountStorage} from '../services/offline/accountStorage';
import {savedQueryOptions} from '../services/offline/savedQueries';
import {AccountContext} from './account';
import {useDevice} from './dependencies';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Nothing is forgotten, so a screen seen before paints at once.
      queries: {gcTime: Infinity, retry: false},
      // An action fails now rather than firing by surprise on reconnect.
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
}

interface AccountProviderProps {
  userId: string;
  children: ReactNode;
}

/** Give it `key={userId}`: each account has its own cache and storage. */
const AccountProvider = ({userId, children}: AccountProviderProps) => {
  const device = useDevice();
  const [account] = useState(() => ({
    userId,
    storage: createAccountStorage(device.storage, userId),
  }));
  const [client] = useState(createQueryClient);
  const [persistOptions] = useState(() => savedQueryOptions(account.storage));

  return (
    <AccountContext value={account}>
      <PersistQueryClientProvider
        client={client}
        persistOptions={persistOptions}>
        {children}
      </PersistQueryClientProvider>
    </AccountContext>
  );
};

export default AccountProvider;
