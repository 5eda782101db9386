import {useMutation} from '@tanstack/react-query';
import {useUser} from '../../core/account';
import {useDevice} from '../../core/dependencies';
import {useHomeClub} from '../clubs/useClubs';

export function useShareCode() {
  const {share} = useDevice();
  const {referralCode} = useUser();
  const club = useHomeClub();
  return useMutation({
    mutationFn: () =>
      share.text(
        `Come and train with me at ${club.name}! Get the Spotwell app and sign up with my code ${referralCode}`,
      ),
  });
}
