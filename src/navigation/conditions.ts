/** A screen exists only while its condition holds. */
import {useContext} from 'react';
import {MembershipContext} from '../core/account';
import {StageContext} from '../core/stage';

const useRole = () => useContext(MembershipContext)?.role ?? 'member';

export const useIsSignedOut = () => useContext(StageContext) === 'signedOut';
export const useIsLoading = () => useContext(StageContext) === 'loading';
export const useNeedsProfile = () =>
  useContext(StageContext) === 'needsProfile';
export const useNeedsClub = () => useContext(StageContext) === 'needsClub';
export const useIsReady = () => useContext(StageContext) === 'ready';

export function useIsStaff(): boolean {
  const role = useRole();
  return useIsReady() && role !== 'member';
}

export function useIsCoach(): boolean {
  const role = useRole();
  return useIsReady() && role === 'coach';
}

/** Also before there is a home club: the first admin has to create one. */
export const useIsAdmin = () => useRole() === 'admin';
