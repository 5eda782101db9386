import type {App} from 'firebase-admin/app';
import {getAuth, type Auth} from 'firebase-admin/auth';
import {getFirestore, type Firestore} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type {PushSender} from '../../../src/domain/push/interfaces';
import type {Instant} from '../../../src/domain/time';
import {createRosterQueue, type RosterQueue} from '../booking/rosterQueue';
import {createInboxSender} from '../push/inboxSender';

export interface Services {
  db: Firestore;
  auth: Auth;
  clock: () => Instant;
  push: PushSender;
  logError: (message: string, error: unknown) => void;
}

/** All that a handler can reach. */
export interface Context extends Services {
  rosters: RosterQueue;
}

export function createContext(
  app: App,
  given: Partial<Services> = {},
): Context {
  const {
    db = getFirestore(app),
    auth = getAuth(app),
    clock = Date.now,
    push = createInboxSender(db, clock),
    logError = logger.error,
  } = given;
  const services = {db, auth, clock, push, logError};
  return {...services, rosters: createRosterQueue(services)};
}
