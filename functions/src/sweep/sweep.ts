import {NO_SHOW_AFTER_MS} from '../../../src/domain/booking/policy';
import {settle} from '../../../src/domain/booking/sessionChanges';
import type {Context} from '../core/context';
import {collectionOf} from '../core/documents';

const PAGE_SIZE = 20;

async function trySettling({rosters, logError}: Context, sessionId: string) {
  try {
    await rosters.change(sessionId, {others: 'everyone', apply: settle});
  } catch (error) {
    logError(`Session ${sessionId} could not be settled`, error);
  }
}

/**
 * Settles every session that is due, however long ago: a missed run or a failed
 * session is made up by the next run, and runs that overlap do no harm.
 */
export async function sweep(context: Context): Promise<void> {
  const due = collectionOf(context.db, 'sessions')
    .where('settled', '==', false)
    .where('startsAt', '<=', context.clock() - NO_SHOW_AFTER_MS)
    .orderBy('startsAt')
    .limit(PAGE_SIZE);

  let page = await due.get();
  while (!page.empty) {
    for (const {id} of page.docs) {
      await trySettling(context, id);
    }
    page = await due.startAfter(page.docs.at(-1)).get();
  }
}
