import {codeField} from '../fields';

export const REFERRAL_CODE_LENGTH = 8;

/** Without 0, O, 1, I and L, or the pairs 2 Z, 5 S and 8 B, which look alike. */
export const REFERRAL_CODE_ALPHABET = 'ACDEFGHJKMNPQRTUVWXY34679';

/** Optional: an empty text means that nobody referred the new member. */
export const referralCodeField = codeField
  .default('')
  .test(
    'length',
    `A referral code has ${REFERRAL_CODE_LENGTH} characters. Correct it or leave it empty.`,
    code => code === '' || code.length === REFERRAL_CODE_LENGTH,
  );
