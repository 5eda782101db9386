import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useBackend} from '../../core/dependencies';
import type {Role, User} from '../../domain/account/user';
import {commonRole} from '../../domain/network/team';
import {claimedRole} from '../../services/auth';

/** A role is lost at once, and gained when the ID token carries it. */
export function useConfirmedRole(user: User | null | undefined): Role {
  const backend = useBackend();
  const role = user?.role ?? 'member';
  const {data: claimed = 'member'} = useQuery({
    queryKey: ['claimedRole', role, user?.claimsSetAt],
    queryFn: () => claimedRole(backend, role),
    // Until the profile has loaded, a staff token would be renewed for nothing.
    enabled: Boolean(user),
    placeholderData: keepPreviousData,
    networkMode: 'offlineFirst',
    // No screen shows this failing, so nobody could ask to try again.
    retry: true,
  });
  return commonRole(role, claimed);
}
