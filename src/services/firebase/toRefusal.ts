import {asRefusal, Refusal, type RefusalDetails} from '../../domain/refusal';

export const UNREACHABLE = new Refusal(
  'unreachable',
  "We couldn't reach Spotwell. Check your connection and try again.",
);
const NO_MATCH = new Refusal(
  'invalid',
  "That e-mail and password don't match.",
  'password',
);
const SIGN_IN_AGAIN = new Refusal(
  'signed-out',
  'Sign out and sign in again to continue.',
);
const WEAK_PASSWORD = new Refusal(
  'invalid',
  'Choose a stronger password.',
  'password',
);

const BY_FIREBASE_CODE: Record<string, Refusal> = {
  'auth/invalid-credential': NO_MATCH,
  'auth/wrong-password': NO_MATCH,
  'auth/user-not-found': NO_MATCH,
  'auth/invalid-email': new Refusal(
    'invalid',
    'That is not a valid e-mail address.',
    'email',
  ),
  'auth/email-already-in-use': new Refusal(
    'conflict',
    'This e-mail already has an account. Sign in instead.',
    'email',
  ),
  'auth/weak-password': WEAK_PASSWORD,
  'auth/password-does-not-meet-requirements': WEAK_PASSWORD,
  'auth/too-many-requests': new Refusal(
    'limit-reached',
    'Too many attempts. Wait a few minutes, or reset your password.',
  ),
  'auth/user-disabled': new Refusal(
    'not-allowed',
    'This account is suspended. Ask at your club.',
  ),
  'auth/requires-recent-login': SIGN_IN_AGAIN,
  'auth/user-token-expired': SIGN_IN_AGAIN,
  'auth/network-request-failed': UNREACHABLE,
  'functions/unauthenticated': SIGN_IN_AGAIN,
  'functions/deadline-exceeded': UNREACHABLE,
  'functions/unavailable': UNREACHABLE,
  // The SDK's code for a request that got no response at all.
  'functions/internal': UNREACHABLE,
  'permission-denied': new Refusal(
    'not-allowed',
    "Your account isn't allowed to do this.",
  ),
  unauthenticated: SIGN_IN_AGAIN,
  unavailable: UNREACHABLE,
};

interface FirebaseFailure extends Error {
  code?: string;
  /** Present when one of our callables refused. */
  details?: RefusalDetails;
}

export function toRefusal(failure: FirebaseFailure): Refusal {
  const {code = '', details} = failure;
  if (details) {
    return new Refusal(details.code, details.message, details.field);
  }
  return BY_FIREBASE_CODE[code] ?? asRefusal(failure);
}
