import {SECOND} from '../../domain/time';
import {toRefusal, UNREACHABLE} from './toRefusal';

export const PATIENCE_MS = 15 * SECOND;

/**
 * Waits for Firebase only as long as a person would, and fails only with a
 * Refusal. Giving up cancels nothing: the request may still take effect.
 */
export function answered<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(UNREACHABLE), PATIENCE_MS);
    request
      .then(resolve, failure => reject(toRefusal(failure)))
      .finally(() => clearTimeout(timer));
  });
}
