import {
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut as firebaseSignOut,
  updatePassword,
  type User as AuthUser,
} from 'firebase/auth';
import type {Credentials, PasswordChange} from '../domain/account/calls';
import {ROLES, type Role} from '../domain/account/user';
import {Refusal} from '../domain/refusal';
import {answered} from './firebase/answered';
import type {Backend} from './firebase/backend';
import {call} from './firebase/call';

export function watchSignedInId(
  {auth}: Backend,
  onChange: (userId: string | null) => void,
): () => void {
  return onAuthStateChanged(auth, user => onChange(user?.uid ?? null));
}

export function isSignedInAs({auth}: Backend, userId: string): boolean {
  return auth.currentUser?.uid === userId;
}

export async function signIn(
  {auth}: Backend,
  {email, password}: Credentials,
): Promise<void> {
  await answered(signInWithEmailAndPassword(auth, email, password));
}

export function signOut({auth}: Backend): Promise<void> {
  return firebaseSignOut(auth);
}

/** Succeeds for an unknown address too, so as not to tell who has an account. */
export function requestPasswordReset(
  {auth}: Backend,
  email: string,
): Promise<void> {
  return answered(
    sendPasswordResetEmail(auth, email).catch(failure => {
      if (failure.code !== 'auth/user-not-found') {
        throw failure;
      }
    }),
  );
}

export async function signedInUser({auth}: Backend): Promise<AuthUser> {
  await auth.authStateReady();
  if (!auth.currentUser) {
    throw new Refusal('signed-out', 'Sign in again to continue.');
  }
  return auth.currentUser;
}

/** Proves that the account's owner holds the phone, and renews the sign-in. */
async function reauthenticate(
  backend: Backend,
  currentPassword: string,
): Promise<void> {
  const user = await signedInUser(backend);
  const credential = EmailAuthProvider.credential(
    user.email ?? '',
    currentPassword,
  );
  await answered(reauthenticateWithCredential(user, credential)).catch(
    (refusal: Refusal) => {
      throw refusal.field === 'password'
        ? new Refusal(
            'invalid',
            'That is not your password.',
            'currentPassword',
          )
        : refusal;
    },
  );
}

export async function changePassword(
  backend: Backend,
  {currentPassword, password}: PasswordChange,
): Promise<void> {
  await reauthenticate(backend, currentPassword);
  await answered(updatePassword(await signedInUser(backend), password));
}

export async function deleteAccount(
  backend: Backend,
  currentPassword: string,
): Promise<void> {
  await reauthenticate(backend, currentPassword);
  await call(backend, 'deleteAccount', undefined);
}

/** The role in the ID token. Fetches a new token only when it is not the expected one. */
export async function claimedRole(
  backend: Backend,
  expected: Role,
): Promise<Role> {
  const user = await signedInUser(backend);
  const readRole = async (refresh: boolean) => {
    const {claims} = await user.getIdTokenResult(refresh);
    return ROLES.find(role => role === claims.role) ?? 'member';
  };
  return (await readRole(false)) === expected ? expected : readRole(true);
}
