import {useIsRestoring} from '@tanstack/react-query';
import {useMemo, type ReactNode} from 'react';
import type {User} from '../domain/account/user';
import type {Club} from '../domain/clubs/club';
import {useConfirmedRole} from '../hooks/account/useConfirmedRole';
import {useLeaveWhenDeleted} from '../hooks/account/useLeaveWhenDeleted';
import {useProfileAndClubs} from '../hooks/account/useProfileAndClubs';
import {MembershipContext} from './account';
import {StageContext, type Stage} from './stage';

function stageOf(
  user: User | null | undefined,
  clubs: Club[] | undefined,
): Stage {
  if (user === null) {
    return 'needsProfile';
  }
  if (!user || !clubs) {
    return 'loading';
  }
  return clubs.some(club => club.id === user.homeClubId && club.active)
    ? 'ready'
    : 'needsClub';
}

interface MembershipProviderProps {
  children: ReactNode;
}

const MembershipProvider = ({children}: MembershipProviderProps) => {
  const {user, clubs} = useProfileAndClubs();
  const role = useConfirmedRole(user);
  const stage = useLeaveWhenDeleted(user) ? 'loading' : stageOf(user, clubs);
  const membership = useMemo(
    () => (user && clubs ? {user, role, clubs} : null),
    [user, role, clubs],
  );

  // The splash stays up for the moment that it takes to read the saved data.
  if (useIsRestoring()) {
    return null;
  }
  // An admin's screens need no home club, so they would stay open over the
  // Club Picker when it closes. A new key starts the screens afresh.
  const homeClubClosed = stage === 'needsClub' && Boolean(user?.homeClubId);
  return (
    <StageContext key={String(homeClubClosed)} value={stage}>
      <MembershipContext value={membership}>{children}</MembershipContext>
    </StageContext>
  );
};

export default MembershipProvider;
