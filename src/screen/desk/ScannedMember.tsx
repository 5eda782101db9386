import {StyleSheet, View} from 'react-native';
import {
  Button,
  Icon,
  InlineError,
  Text,
  useAnnouncement,
  type IconName,
} from '../../components';
import type {PassOutcome, PassResult} from '../../domain/desk/pass';
import {useCall} from '../../hooks/data/useCall';
import {useOnline} from '../../hooks/data/useOnline';
import type {Tone} from '../../utils/palette';
import {space} from '../../utils/spacing';

const LOOKS: Record<PassOutcome, {label: string; icon: IconName; tone: Tone}> =
  {
    checkedIn: {label: 'Checked in', icon: 'check-circle', tone: 'success'},
    alreadyIn: {label: 'Already in', icon: 'information', tone: 'primary'},
    waitlisted: {label: 'On the waitlist', icon: 'clock', tone: 'warning'},
    notBooked: {label: 'Not booked', icon: 'alert-circle', tone: 'error'},
  };

interface ScannedMemberProps {
  sessionId: string;
  result: PassResult;
}

const ScannedMember = ({sessionId, result}: ScannedMemberProps) => {
  const online = useOnline();
  const adding = useCall('addWalkIn');
  const outcome = adding.isSuccess ? 'checkedIn' : result.outcome;
  const {label, icon, tone} = LOOKS[outcome];
  useAnnouncement(`${result.name}. ${label}`);

  return (
    <>
      <View accessible style={styles.member}>
        <Icon name={icon} tone={tone} size={40} />
        <View style={styles.words}>
          <Text variant="title">{result.name}</Text>
          <Text variant="bodyStrong" tone={tone}>
            {label}
          </Text>
        </View>
      </View>
      <InlineError error={adding.error} />
      {(outcome === 'notBooked' || outcome === 'waitlisted') && (
        <Button
          label={`Add ${result.name}`}
          pending={adding.isPending}
          disabled={!online}
          onPress={() => adding.mutate({sessionId, userId: result.userId})}
        />
      )}
    </>
  );
};

export default ScannedMember;

const styles = StyleSheet.create({
  member: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  words: {flex: 1},
});
