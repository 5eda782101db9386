import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {Card, EmptyState, PendingFrame, ScrollFrame} from '../../components';
import type {CalendarDate} from '../../domain/time';
import {useStaffClub} from '../../hooks/clubs/useStaffClub';
import {useClassTypes} from '../../hooks/schedule/useClassTypes';
import NewSessionForm from './NewSessionForm';

const NewSessionScreen = ({route}: StaticScreenProps<{date: CalendarDate}>) => {
  const {navigate} = useNavigation();
  const {club} = useStaffClub();
  const classes = useClassTypes(club.id);
  const onOffer = classes.data?.filter(({archived}) => !archived);

  if (!onOffer) {
    return <PendingFrame title="New session" source={classes} />;
  }
  if (onOffer.length === 0) {
    return (
      <ScrollFrame title="New session">
        <Card>
          <EmptyState
            icon="shape-outline"
            title="Add a class first"
            hint="A session puts one of your classes on the timetable."
            action={{
              label: 'New class',
              onPress: () => navigate('ClassEditor', {}),
            }}
          />
        </Card>
      </ScrollFrame>
    );
  }
  return (
    <NewSessionForm club={club} classes={onOffer} date={route.params.date} />
  );
};

export default NewSessionScreen;
