import {type StaticScreenProps} from '@react-navigation/native';
import {InlineError, PeopleFinder, showSuccess, Tag} from '../../components';
import type {Person} from '../../domain/desk/person';
import {useCall} from '../../hooks/data/useCall';
import {useOnline} from '../../hooks/data/useOnline';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {bookedForText} from '../../utils/deskWording';

type AddToClassScreenProps = StaticScreenProps<{
  sessionId: string;
  /** They are at the desk, so they are checked in as well as booked. */
  walkIn: boolean;
}>;

const AddToClassScreen = ({route}: AddToClassScreenProps) => {
  const {sessionId, walkIn} = route.params;
  const {close} = useCloseScreen();
  const online = useOnline();
  const adding = useCall('addWalkIn');
  const booking = useCall('bookForMember');
  const {isPending, error} = walkIn ? adding : booking;

  const finish = (message: string) => {
    showSuccess(message);
    close();
  };
  const addWalkIn = ({id, name}: Person) =>
    adding.mutate(
      {sessionId, userId: id},
      {onSuccess: () => finish(`${name} is checked in`)},
    );
  const book = ({id}: Person) =>
    booking.mutate(
      {sessionId, userId: id},
      {onSuccess: made => finish(bookedForText(made))},
    );

  return (
    <PeopleFinder
      title={walkIn ? 'Add a walk-in' : 'Book a member'}
      disabled={!online || isPending}
      onPick={walkIn ? addWalkIn : book}
      renderStatus={() => (
        <Tag label={walkIn ? 'Add' : 'Book'} tone="primary" />
      )}
      footer={error && <InlineError error={error} />}
    />
  );
};

export default AddToClassScreen;
