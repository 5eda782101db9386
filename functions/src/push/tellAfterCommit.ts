import type {Services} from '../core/context';

/** Tells people of a stored change. A failure to tell never fails the change. */
export async function tellAfterCommit(
  {logError}: Services,
  tell: () => Promise<unknown>,
): Promise<void> {
  try {
    await tell();
  } catch (error) {
    logError('A push was dropped', error);
  }
}
