import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useBackend} from '../../core/dependencies';
import type {Role, User} from '../../domain/account/user';
import {tokenHasRole} from '../../services/auth';

/** A role is lost at once, and gained when the ID token carries it. */
export function useConfirmedRole(user: User | null | undefined): Role {
  const backend = useBackend();
  const role = user?.role ?? 'member';
  const {data: confirmed = 'member'} = useQuery({
    queryKey: ['confirmedRole', role, user?.claimsSetAt],
    queryFn: async () =>
      (await tokenHasRole(backend, role)) ? role : 'member',
    placeholderData: keepPreviousData,
    networkMode: 'offlineFirst',
  });
  return confirmed === 'member' ? 'member' : role;
}
