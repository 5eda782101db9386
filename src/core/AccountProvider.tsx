import {QueryClient} from '@tanstack/react-query';
import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import {useState, type ReactNode} from 'react';
import {isSignedInAs} from '../services/auth';
import {createAccountStorage} from '../services/offline/accountStorage';
import {savedQueryOptions} from '../services/offline/savedQueries';
import {AccountContext} from './account';
import {useDependencies} from './dependencies';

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
  const {backend, device} = useDependencies();
  const [account] = useState(() => ({
    userId,
    storage: createAccountStorage(device.storage, userId),
  }));
  const [client] = useState(createQueryClient);
  const [persistOptions] = useState(() =>
    savedQueryOptions(account.storage, () => isSignedInAs(backend, userId)),
  );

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
