import {useMembership} from '../../core/account';
import type {Club} from '../../domain/clubs/club';

/** The clubs that people can choose from, by name. */
export function useActiveClubs(): Club[] {
  return useMembership().clubs.filter(club => club.active);
}

/** Clubs are never deleted, so every stored club id has its club. */
export function useClub(clubId: string | null): Club {
  const club = useMembership().clubs.find(({id}) => id === clubId);
  if (!club) {
    throw new Error(`Club ${clubId} is not in the directory`);
  }
  return club;
}

export function useHomeClub(): Club {
  return useClub(useMembership().user.homeClubId);
}
