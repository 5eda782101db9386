import {QueryClient} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import {createTestStorage} from '../../../dev/standIns/test/storage';
import {UNREACHABLE} from '../firebase/toRefusal';
import {createAccountStorage} from './accountStorage';
import {savedQueryOptions} from './savedQueries';

const news = {queryKey: ['news'], meta: {save: 'always'}} as const;

const newClient = () =>
  new QueryClient({defaultOptions: {queries: {gcTime: Infinity}}});

async function clientWithNews() {
  const client = newClient();
  await client.prefetchQuery({...news, queryFn: () => ['Pool closed']});
  return client;
}

async function afterRestart(client: QueryClient, {signedIn = true} = {}) {
  const storage = createAccountStorage(createTestStorage(), 'lena');
  const options = savedQueryOptions(storage, () => signedIn);
  const restarted = newClient();
  await persistQueryClientSave({...options, queryClient: client});
  await persistQueryClientRestore({...options, queryClient: restarted});
  return restarted;
}

test('data whose refresh failed comes back without the failure', async () => {
  const client = await clientWithNews();
  await client.prefetchQuery({
    ...news,
    queryFn: () => Promise.reject(UNREACHABLE),
  });

  const restarted = await afterRestart(client);

  expect(restarted.getQueryState(news.queryKey)).toMatchObject({
    data: ['Pool closed'],
    status: 'success',
    error: null,
  });
});

test('a save that comes after the sign-out is dropped', async () => {
  const client = await clientWithNews();

  const restarted = await afterRestart(client, {signedIn: false});

  expect(restarted.getQueryData(news.queryKey)).toBeUndefined();
});
