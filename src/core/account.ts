import type {Role, User} from '../domain/account/user';
import type {Club} from '../domain/clubs/club';
import type {AccountStorage} from '../services/offline/accountStorage';
import {createRequiredContext} from './requiredContext';

/** Known from the moment of signing in. */
export interface Account {
  userId: string;
  storage: AccountStorage;
}

/** Known once the profile and the clubs have loaded. */
interface Membership {
  user: User;
  /** The profile's role once the ID token has it too; until then, member. */
  role: Role;
  /** By name, inactive ones included. */
  clubs: Club[];
}

export const [AccountContext, useAccount] =
  createRequiredContext<Account>('Account');
export const [MembershipContext, useMembership] =
  createRequiredContext<Membership>('Membership');

export const useUser = () => useMembership().user;
