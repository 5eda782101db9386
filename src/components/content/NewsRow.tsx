import type {NewsItem} from '../../domain/news/newsItem';
import type {Instant} from '../../domain/time';
import {useClub} from '../../hooks/clubs/useClubs';
import {timeAgo} from '../../utils/dateWording';
import {joinFacts} from '../../utils/joinFacts';
import Row from './Row';

interface NewsRowProps {
  item: NewsItem;
  now: Instant;
  /** The first words of the text, where there is room for them. */
  opening?: string;
  onPress(): void;
}

const NewsRow = ({item, now, opening, onPress}: NewsRowProps) => {
  const {name, timeZone} = useClub(item.clubId);
  return (
    <Row
      title={item.title}
      body={opening}
      caption={joinFacts(name, timeAgo(item.publishedAt, now, timeZone))}
      onPress={onPress}
    />
  );
};

export default NewsRow;
