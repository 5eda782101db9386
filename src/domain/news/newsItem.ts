import type {Instant} from '../time';

export interface NewsItem {
  id: string;
  clubId: string;
  title: string;
  body: string;
  publishedAt: Instant;
  pushed: boolean;
}
