/** The real rules file, and the people that it has to tell apart. */
import {readFileSync} from 'node:fs';
import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {setLogLevel} from 'firebase/firestore';
import {emulatorPorts} from './jest/emulatorPorts';

const PEOPLE = {
  owner: {role: 'member', staffClubId: null},
  otherMember: {role: 'member', staffClubId: null},
  ownStaff: {role: 'staff', staffClubId: 'riverside'},
  otherStaff: {role: 'staff', staffClubId: 'oldTown'},
  coach: {role: 'coach', staffClubId: 'riverside'},
  otherCoach: {role: 'coach', staffClubId: 'oldTown'},
  admin: {role: 'admin', staffClubId: null},
  demoted: {role: 'member', staffClubId: null},
};
/** Tokens that have outlived a role, or the whole account. */
const STALE_CLAIMS = {demoted: 'coach', deleted: 'admin'};

export const SIGNED_IN = [...Object.keys(PEOPLE), 'deleted'];
export const EVERYONE = ['signedOut', ...SIGNED_IN];

let environment;
const databases = new Map();

/** Firestore as one of EVERYONE. Their name is also their user id. */
export function as(who) {
  if (!databases.has(who)) {
    const context =
      who === 'signedOut'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(who, {
            role: STALE_CLAIMS[who] ?? PEOPLE[who].role,
          });
    databases.set(who, context.firestore());
  }
  return databases.get(who);
}

/** Stores documents, by path, as the server would. */
export function givenDocuments(documents) {
  return environment.withSecurityRulesDisabled(context => {
    const db = context.firestore();
    const batch = db.batch();
    Object.entries(documents).forEach(([path, data]) =>
      batch.set(db.doc(path), data),
    );
    return batch.commit();
  });
}

/** 'allowed', or the code of the error. */
export function outcomeOf(request) {
  return request.then(
    () => 'allowed',
    error => error.code,
  );
}

export async function expectAllowed(request) {
  expect(await outcomeOf(request)).toBe('allowed');
}

export async function expectDenied(request) {
  expect(await outcomeOf(request)).toBe('permission-denied');
}

export function profileOf(id) {
  return {
    id,
    email: `${id}@spotwell.test`,
    firstName: 'Lena',
    lastName: 'Martin',
    phone: '+33639980001',
    birthDate: null,
    homeClubId: 'riverside',
    followedClubIds: [],
    pushOptIn: false,
    pushOptInAnswered: false,
    referralCode: 'GYM4PKAA',
    ...PEOPLE[id],
  };
}

beforeAll(async () => {
  // The SDK logs each refused write, and refusals are what these tests ask for.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: 'demo-spotwell-rules',
    firestore: {
      host: '127.0.0.1',
      port: emulatorPorts.firestore,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
});

beforeEach(async () => {
  await environment.clearFirestore();
  await givenDocuments({
    ...Object.fromEntries(
      Object.keys(PEOPLE).map(id => [`users/${id}`, profileOf(id)]),
    ),
    'clubs/riverside': {active: true},
    'clubs/oldTown': {active: true},
    'directory/clubs': {clubs: {riverside: {}, oldTown: {}}},
  });
});

afterAll(() => environment.cleanup());
