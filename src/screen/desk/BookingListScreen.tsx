import type {StaticScreenProps} from '@react-navigation/native';
import {ScrollFrame} from '../../components';

const BookingListScreen = (_props: StaticScreenProps<{sessionId: string}>) => (
  <ScrollFrame title="BookingList">{null}</ScrollFrame>
);

export default BookingListScreen;
