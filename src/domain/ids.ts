import {customAlphabet} from 'nanoid/non-secure';

/**
 * An id for something made on the phone. Choosing it before the first attempt
 * makes a repeated save land on the same document. It is not a secret.
 */
export const newId: () => string = customAlphabet(
  '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz',
  20,
);
