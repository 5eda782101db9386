import {useUser} from '../../core/account';
import {useActiveClubs} from './useClubs';

/** The active clubs besides the home club, and those that the member follows. */
export function useFollowedClubs() {
  const {homeClubId, followedClubIds} = useUser();
  const choices = useActiveClubs().filter(({id}) => id !== homeClubId);
  return {
    choices,
    followed: choices.filter(({id}) => followedClubIds.includes(id)),
  };
}
