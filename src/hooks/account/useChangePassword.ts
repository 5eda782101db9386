import {useBackend} from '../../core/dependencies';
import type {PasswordChange} from '../../domain/account/calls';
import {changePassword} from '../../services/auth';

export function useChangePassword(): (change: PasswordChange) => Promise<void> {
  const backend = useBackend();
  return change => changePassword(backend, change);
}
