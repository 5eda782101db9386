import {limit, orderBy, query, where} from 'firebase/firestore';
import type {NewsItem} from '../domain/news/newsItem';
import {DAY} from '../domain/time';
import type {Backend} from './firebase/backend';
import {collectionOf, docOf} from './firebase/documents';
import {watchDoc, watchQuery, type Live} from './firebase/live';

export const NEWS_KEY = 'news';
const KEPT_FOR_MS = 14 * DAY;

/** Newest first. Firestore takes from 1 to 30 clubs. */
export function liveNews(
  {db}: Backend,
  clubIds: string[],
  count: number,
): Live<NewsItem[]> {
  const newest = query(
    collectionOf(db, 'newsItems'),
    where('clubId', 'in', clubIds),
    orderBy('publishedAt', 'desc'),
    limit(count),
  );
  return {
    key: [NEWS_KEY, clubIds, count],
    watch: watchQuery(newest),
    // Each choice of clubs has its own key, so the copies must not pile up.
    save: {until: Date.now() + KEPT_FOR_MS},
  };
}

export function liveNewsItem({db}: Backend, id: string): Live<NewsItem | null> {
  return {key: ['newsItem', id], watch: watchDoc(docOf(db, 'newsItems', id))};
}
