/** Stands where the name of a deleted account was. */
export const FORMER_MEMBER = 'Former member';
