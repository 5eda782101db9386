import {useState} from 'react';
import {Tabs} from '../../components';
import PastBookings from './PastBookings';
import UpcomingBookings from './UpcomingBookings';

const TABS = ['Upcoming', 'Past'] as const;

const BookingsScreen = () => {
  const [tab, setTab] = useState<(typeof TABS)[number]>('Upcoming');
  const tabs = <Tabs labels={TABS} selected={tab} onSelect={setTab} />;
  return tab === 'Upcoming' ? (
    <UpcomingBookings tabs={tabs} />
  ) : (
    <PastBookings tabs={tabs} />
  );
};

export default BookingsScreen;
