import {useMemo} from 'react';
import {useAccount} from '../../core/account';
import {useBackend} from '../../core/dependencies';
import type {Club, ClubDirectory} from '../../domain/clubs/club';
import {byName} from '../../domain/text';
import {liveClubDirectory} from '../../services/clubs';
import {liveProfile} from '../../services/profile';
import {useLiveWhile} from '../data/useLive';

function clubsOf(directory: ClubDirectory | null): Club[] {
  return Object.values(directory?.clubs ?? {}).sort(byName);
}

/** The two documents that every screen depends on. */
export function useProfileAndClubs() {
  const backend = useBackend();
  const {userId} = useAccount();
  const profile = useLiveWhile(liveProfile(backend, userId), true);
  const directory = useLiveWhile(liveClubDirectory(backend), true);
  const clubs = useMemo(
    () => (directory.data === undefined ? undefined : clubsOf(directory.data)),
    [directory.data],
  );

  return {
    user: profile.data,
    clubs,
    error: profile.error ?? directory.error,
    refetch: () => Promise.all([profile.refetch(), directory.refetch()]),
  };
}
