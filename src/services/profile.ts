import {updateDoc} from 'firebase/firestore';
import type {User} from '../domain/account/user';
import {answered} from './firebase/answered';
import type {Backend} from './firebase/backend';
import {docOf} from './firebase/documents';
import {watchDoc, type Live} from './firebase/live';

/** All that a member can choose for themselves. */
export type ProfileChanges = Partial<
  Pick<
    User,
    | 'firstName'
    | 'lastName'
    | 'phone'
    | 'birthDate'
    | 'homeClubId'
    | 'followedClubIds'
    | 'pushOptIn'
  >
>;

export function liveProfile({db}: Backend, userId: string): Live<User | null> {
  return {
    key: ['profile'],
    watch: watchDoc(docOf(db, 'users', userId)),
    save: 'always',
  };
}

export function updateProfile(
  {db}: Backend,
  userId: string,
  changes: ProfileChanges,
): Promise<void> {
  // Wherever news push is switched, that also answers Home's invitation.
  const fields =
    'pushOptIn' in changes ? {...changes, pushOptInAnswered: true} : changes;
  return answered(updateDoc(docOf(db, 'users', userId), fields));
}
