import {newId} from '../../src/domain/ids';
import {published} from '../../src/domain/news/newsItem';
import {givenHomeClub} from './clubs';
import {now, store} from './server';

/** What staff hand to `publishNews`. By default: at Riverside, with a push. */
export async function newsDraft({club, ...details} = {}) {
  return {
    id: newId(),
    clubId: (club ?? (await givenHomeClub())).id,
    title: 'Sauna closed',
    body: 'It is back on Wednesday.',
    sendPush: true,
    ...details,
  };
}

/** An item that is in the feed, and was never pushed. */
export async function givenNews({publishedAt = now(), ...details} = {}) {
  const draft = await newsDraft({...details, sendPush: false});
  return store('newsItems', published(draft, publishedAt));
}
