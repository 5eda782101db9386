import type {Instant} from '../time';

export const MAX_NEWS_TITLE_LENGTH = 80;
export const MAX_NEWS_LENGTH = 5000;

export interface NewsItem {
  id: string;
  clubId: string;
  title: string;
  body: string;
  publishedAt: Instant;
  /** The push went out to every member who wanted it. */
  pushed: boolean;
  /** A push that staff have asked for, until it has reached everyone. */
  pushRequest: 'pending' | 'failed' | null;
}

interface NewsDraft extends Pick<NewsItem, 'title' | 'body'> {
  sendPush: boolean;
}

export function published(
  {sendPush, ...item}: NewsDraft & Pick<NewsItem, 'id' | 'clubId'>,
  now: Instant,
): NewsItem {
  const pushRequest = sendPush ? 'pending' : null;
  return {...item, publishedAt: now, pushed: false, pushRequest};
}

export function canStillPush({pushed, pushRequest}: NewsItem): boolean {
  return !pushed && pushRequest !== 'pending';
}

/** A correction keeps the item's place in the feed, and never pushes it twice. */
export function corrected(
  item: NewsItem,
  {title, body, sendPush}: NewsDraft,
): NewsItem {
  const reworded = {...item, title, body};
  return canStillPush(item)
    ? {...reworded, pushRequest: sendPush ? 'pending' : null}
    : reworded;
}

/** Runs can overlap, and one that reached everyone is enough. */
export function afterPush(item: NewsItem, reachedEveryone: boolean): NewsItem {
  const pushed = item.pushed || reachedEveryone;
  return {...item, pushed, pushRequest: pushed ? null : 'failed'};
}
