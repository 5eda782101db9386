import {useQueryClient} from '@tanstack/react-query';
import {useAccount} from '../../core/account';
import {useBackend} from '../../core/dependencies';
import {deleteAccount} from '../../services/auth';
import {liveProfile} from '../../services/profile';

/** Once the profile is gone, `useLeaveWhenDeleted` clears the phone. */
export function useDeleteAccount(): (password: string) => Promise<void> {
  const backend = useBackend();
  const client = useQueryClient();
  const {userId} = useAccount();

  return async password => {
    await deleteAccount(backend, password);
    client.setQueryData(liveProfile(backend, userId).key, null);
  };
}
