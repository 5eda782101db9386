/** Signing up has two halves, Auth and the profile, with a draft between them. */
import {createUserWithEmailAndPassword} from 'firebase/auth';
import type {NewProfile, SignUp} from '../domain/account/calls';
import {asRefusal} from '../domain/refusal';
import {signedInUser} from './auth';
import type {KeyValueStorage} from './device/types';
import {answered} from './firebase/answered';
import type {Backend} from './firebase/backend';
import {call} from './firebase/call';
import {
  readSignUpDraft,
  removeSignUpDraft,
  writeSignUpDraft,
} from './offline/signUpDraft';

async function signedInEmail(backend: Backend): Promise<string> {
  return (await signedInUser(backend)).email ?? '';
}

export async function startSignUp(
  {auth}: Backend,
  storage: KeyValueStorage,
  {email, password, ...profile}: SignUp,
): Promise<void> {
  await writeSignUpDraft(storage, email, profile);
  try {
    await answered(createUserWithEmailAndPassword(auth, email, password));
  } catch (error) {
    // Without an answer the account may exist, and will then want its draft.
    if (asRefusal(error).code !== 'unreachable') {
      await removeSignUpDraft(storage, email);
    }
    throw error;
  }
}

export async function unfinishedSignUp(
  backend: Backend,
  storage: KeyValueStorage,
): Promise<NewProfile | null> {
  return readSignUpDraft(storage, await signedInEmail(backend));
}

export async function finishSignUp(
  backend: Backend,
  storage: KeyValueStorage,
  profile: NewProfile,
): Promise<void> {
  const email = await signedInEmail(backend);
  await call(backend, 'createProfile', profile);
  await removeSignUpDraft(storage, email);
}
