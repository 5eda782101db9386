import {
  correctionSchema,
  newsChoiceSchema,
  publicationSchema,
} from '../../../src/domain/news/calls';
import {corrected, published} from '../../../src/domain/news/newsItem';
import {
  requireStaff,
  requireWorksAt,
  requireWorksAtActive,
} from '../core/access';
import {docOf, requireFound} from '../core/documents';
import type {Handler} from '../core/handler';
import {parseInput} from '../core/parseInput';

// These only mark a push as pending. A trigger sends it (see `pushNews`), so
// staff have their answer at once, however large the club is.

const publishNews: Handler<'publishNews'> = async (context, caller, data) => {
  const {db, clock} = context;
  const staff = await requireStaff(context, caller);
  const input = parseInput(publicationSchema, data);
  await requireWorksAtActive(db, staff, input.clubId);

  const ref = docOf(db, 'newsItems', input.id);
  await db.runTransaction(async transaction => {
    const earlier = (await transaction.get(ref)).data();
    if (earlier) {
      requireWorksAt(staff, earlier.clubId);
      transaction.set(ref, corrected(earlier, input));
    } else {
      transaction.set(ref, published(input, clock()));
    }
  });
};

const correctNews: Handler<'correctNews'> = async (context, caller, data) => {
  const staff = await requireStaff(context, caller);
  const {id, ...draft} = parseInput(correctionSchema, data);

  const ref = docOf(context.db, 'newsItems', id);
  await context.db.runTransaction(async transaction => {
    const item = requireFound(await transaction.get(ref), 'news item');
    await requireWorksAtActive(context.db, staff, item.clubId, transaction);
    transaction.set(ref, corrected(item, draft));
  });
};

const removeNews: Handler<'removeNews'> = async (context, caller, data) => {
  const staff = await requireStaff(context, caller);
  const {id} = parseInput(newsChoiceSchema, data);

  const ref = docOf(context.db, 'newsItems', id);
  const item = (await ref.get()).data();
  if (item) {
    requireWorksAt(staff, item.clubId);
    await ref.delete();
  }
};

export const newsHandlers = {publishNews, correctNews, removeNews};
