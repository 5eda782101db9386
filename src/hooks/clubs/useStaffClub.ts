import {useMembership} from '../../core/account';
import {useStaffClubChoice} from '../../core/StaffClubProvider';
import {useActiveClubs, useClub} from './useClubs';

/**
 * The club that staff screens act on: staff's own, or any that an admin
 * chooses. Spread the result into a `ClubSelector`.
 */
export function useStaffClub() {
  const {user, role} = useMembership();
  const [chosenId, onChoose] = useStaffClubChoice();
  const activeClubs = useActiveClubs();
  const choices = role === 'admin' ? activeClubs : [];
  const ownClub = useClub(user.staffClubId ?? user.homeClubId);

  return {
    club: choices.find(({id}) => id === chosenId) ?? ownClub,
    choices,
    onChoose,
  };
}
