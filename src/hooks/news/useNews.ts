import {useUser} from '../../core/account';
import {useBackend} from '../../core/dependencies';
import {clubIdsOf} from '../../domain/account/user';
import type {NewsItem} from '../../domain/news/newsItem';
import {liveNews, liveNewsItem, NEWS_KEY} from '../../services/news';
import type {Loadable, LoadableList} from '../../utils/loadable';
import {useActiveClubs} from '../clubs/useClubs';
import {useLive} from '../data/useLive';
import {useLiveItem} from '../data/useLiveItem';
import {usePagedLive} from '../data/usePagedLive';

/** The home club, and the followed ones that are still active. */
export function useFeedClubIds(): string[] {
  const user = useUser();
  const activeIds = useActiveClubs().map(({id}) => id);
  return clubIdsOf(user).filter(
    id => id === user.homeClubId || activeIds.includes(id),
  );
}

export function useNews(clubIds: string[]): LoadableList<NewsItem> {
  const backend = useBackend();
  return usePagedLive(count => liveNews(backend, clubIds, count));
}

export function useLatestNews(count: number): Loadable<NewsItem[]> {
  return useLive(liveNews(useBackend(), useFeedClubIds(), count));
}

export function useNewsItem(id: string): Loadable<NewsItem | null> {
  return useLiveItem(liveNewsItem(useBackend(), id), NEWS_KEY, id);
}
