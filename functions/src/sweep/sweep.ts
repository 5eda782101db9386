import {NO_SHOW_AFTER_MS} from '../../../src/domain/booking/policy';
import {settle} from '../../../src/domain/booking/sessionChanges';
import type {Context} from '../core/context';
import {collectionOf} from '../core/documents';

const PAGE_SIZE = 20;

/**
 * Settles every session that is due, however long ago: a missed run is made up
 * by the next, and runs that overlap do no harm.
 */
export async function sweep({db, clock, rosters}: Context): Promise<void> {
  const due = collectionOf(db, 'sessions')
    .where('settled', '==', false)
    .where('startsAt', '<=', clock() - NO_SHOW_AFTER_MS)
    .orderBy('startsAt')
    .limit(PAGE_SIZE);

  let page;
  do {
    page = await due.get();
    await rosters.changeEach(page.docs, {others: 'everyone', apply: settle});
  } while (page.size === PAGE_SIZE);
}
