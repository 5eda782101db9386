import {useMutation} from '@tanstack/react-query';
import {useAccount} from '../../core/account';
import {useBackend} from '../../core/dependencies';
import {updateProfile, type ProfileChanges} from '../../services/profile';

export function useUpdateProfile() {
  const backend = useBackend();
  const {userId} = useAccount();
  return useMutation({
    mutationFn: (changes: ProfileChanges) =>
      updateProfile(backend, userId, changes),
  });
}
