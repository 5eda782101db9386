import {useDependencies} from '../../core/dependencies';
import type {
  Credentials,
  NewProfile,
  PasswordChange,
  SignUp,
} from '../../domain/account/calls';
import {
  changePassword,
  requestPasswordReset,
  signIn,
} from '../../services/auth';
import {finishSignUp, startSignUp} from '../../services/signUp';

export function useAuthActions() {
  const {backend, device} = useDependencies();
  return {
    signIn: (credentials: Credentials) => signIn(backend, credentials),
    startSignUp: (signUp: SignUp) =>
      startSignUp(backend, device.storage, signUp),
    finishSignUp: (profile: NewProfile) =>
      finishSignUp(backend, device.storage, profile),
    requestPasswordReset: (email: string) =>
      requestPasswordReset(backend, email),
    changePassword: (change: PasswordChange) => changePassword(backend, change),
  };
}
