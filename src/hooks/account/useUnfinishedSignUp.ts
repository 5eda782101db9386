import {useQuery} from '@tanstack/react-query';
import {useDependencies} from '../../core/dependencies';
import {unfinishedSignUp} from '../../services/signUp';

export function useUnfinishedSignUp() {
  const {backend, device} = useDependencies();
  return useQuery({
    queryKey: ['unfinishedSignUp'],
    queryFn: () => unfinishedSignUp(backend, device.storage),
    networkMode: 'always',
    staleTime: Infinity,
  });
}
