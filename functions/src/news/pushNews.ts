import {FieldPath, Filter, type Firestore} from 'firebase-admin/firestore';
import {afterPush, type NewsItem} from '../../../src/domain/news/newsItem';
import {PUSH_EXCERPT_LENGTH} from '../../../src/domain/push/notification';
import {excerpt} from '../../../src/domain/text';
import {readClub} from '../core/clubs';
import type {Services} from '../core/context';
import {collectionOf, docOf} from '../core/documents';
import {tellAfterCommit} from '../push/tellAfterCommit';

export const RECIPIENTS_PER_PAGE = 1000;

/** The members who have news push on, and this as a home or followed club. */
async function pageOfRecipients(
  db: Firestore,
  clubId: string,
  afterUserId: string | undefined,
): Promise<string[]> {
  const first = collectionOf(db, 'users')
    .where('pushOptIn', '==', true)
    .where(
      Filter.or(
        Filter.where('homeClubId', '==', clubId),
        Filter.where('followedClubIds', 'array-contains', clubId),
      ),
    )
    .orderBy(FieldPath.documentId())
    .select()
    .limit(RECIPIENTS_PER_PAGE);
  const page = afterUserId ? first.startAfter(afterUserId) : first;
  return (await page.get()).docs.map(({id}) => id);
}

async function tellRecipients(
  {db, push}: Services,
  {id, clubId}: NewsItem,
): Promise<void> {
  const club = await readClub(db, clubId);

  let userIds: string[] = [];
  do {
    // Read for each page, so that a correction or a removal applies to the rest.
    const item = (await docOf(db, 'newsItems', id).get()).data();
    if (!item) {
      return;
    }
    userIds = await pageOfRecipients(db, clubId, userIds.at(-1));
    await push.send(
      userIds,
      `${club.name}: ${item.title}`,
      excerpt(item.body, PUSH_EXCERPT_LENGTH),
      {link: {to: 'newsItem', id}, onceKey: `news-${id}`},
    );
  } while (userIds.length === RECIPIENTS_PER_PAGE);
}

/**
 * Sends an item's pending push, if it has one, and records how that ended.
 * Runs that repeat or overlap still reach each member once.
 */
export async function pushNews(
  services: Services,
  newsItemId: string,
): Promise<void> {
  const ref = docOf(services.db, 'newsItems', newsItemId);
  const item = (await ref.get()).data();
  if (item?.pushRequest !== 'pending') {
    return;
  }

  let reachedEveryone = false;
  await tellAfterCommit(services, async () => {
    await tellRecipients(services, item);
    reachedEveryone = true;
  });

  await services.db.runTransaction(async transaction => {
    const latest = (await transaction.get(ref)).data();
    if (latest) {
      transaction.set(ref, afterPush(latest, reachedEveryone));
    }
  });
}
