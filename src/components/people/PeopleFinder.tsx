import {useState, type ReactNode} from 'react';
import {Keyboard} from 'react-native';
import {MAX_PEOPLE_FOUND, type Person} from '../../domain/desk/person';
import {countOf} from '../../domain/text';
import {usePeopleSearch} from '../../hooks/desk/usePeopleSearch';
import type {LoadableList} from '../../utils/loadable';
import SearchBox from '../controls/SearchBox';
import type {EmptyStateProps} from '../feedback/EmptyState';
import type {FrameOptions} from '../frames/Frame';
import ListFrame from '../frames/ListFrame';
import PersonRow from './PersonRow';

const NOTHING_TYPED: EmptyStateProps = {
  icon: 'account-search-outline',
  title: 'Find a member of any club',
  hint: 'Type a name, an e-mail address or the last 4 digits of a phone number.',
};

const NOBODY_FOUND: EmptyStateProps = {
  icon: 'account-question-outline',
  title: 'Nobody matches your search',
  hint: 'Check the spelling, or try their e-mail address or whole phone number.',
};

function matchesText(count: number): string {
  const matches = countOf(count, 'match', 'matches');
  return count === MAX_PEOPLE_FOUND ? `First ${matches}` : matches;
}

interface Listing {
  heading?: string;
  source: LoadableList<Person>;
  empty: EmptyStateProps;
}

interface PeopleFinderProps extends FrameOptions {
  onPick(person: Person): void;
  /** Who is listed until something is typed. Without it, the keyboard opens at once. */
  beforeSearch?: Listing;
  /** A Tag for the end of a person's row. */
  renderStatus?(person: Person): ReactNode;
  /** Nobody can be picked for now. */
  disabled?: boolean;
}

/** A whole screen on which staff look someone up. */
const PeopleFinder = ({
  onPick,
  beforeSearch,
  renderStatus,
  disabled,
  ...frame
}: PeopleFinderProps) => {
  const [search, setSearch] = useState('');
  const found = usePeopleSearch(search);
  const isBlank = search.trim() === '';
  const results: Listing = {
    heading: found.data?.length ? matchesText(found.data.length) : undefined,
    source: found,
    empty: isBlank ? NOTHING_TYPED : NOBODY_FOUND,
  };

  const pick = (person: Person) => {
    Keyboard.dismiss();
    onPick(person);
  };

  return (
    <ListFrame
      offlineNote="Reconnect to look someone up."
      {...frame}
      {...(isBlank && beforeSearch ? beforeSearch : results)}
      above={
        <SearchBox
          label="Name, phone or e-mail"
          value={search}
          onChange={setSearch}
          autoFocus={!beforeSearch}
        />
      }
      renderItem={person => (
        <PersonRow
          person={person}
          status={renderStatus?.(person)}
          disabled={disabled}
          onPress={() => pick(person)}
        />
      )}
    />
  );
};

export default PeopleFinder;
