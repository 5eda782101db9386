import {memo} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {Icon, IconButton, InlineError, Row, TextButton} from '../../components';
import {isActive, type Booking} from '../../domain/booking/booking';
import type {Instant} from '../../domain/time';
import {useCall} from '../../hooks/data/useCall';
import {useOnline} from '../../hooks/data/useOnline';
import {useCancelForMember} from '../../hooks/desk/useCancelForMember';
import {memberNameOn} from '../../utils/deskWording';
import {space} from '../../utils/spacing';
import {lookOf, offersStep, stepFor} from './attendee';

const MARK_SIZE = 28;
/** With less room for the mark and the name, the buttons move under them. */
const NARROWEST_NAME = 130;

interface AttendeeRowProps {
  booking: Booking;
  isFull: boolean;
  now: Instant;
}

/** Each row waits for the server alone, so that a queue can be tapped through. */
const AttendeeRow = ({booking, isFull, now}: AttendeeRowProps) => {
  const {sessionId, userId} = booking;
  const {fontScale} = useWindowDimensions();
  const name = memberNameOn(booking);
  const {icon, tone, caption} = lookOf(booking);
  const step = stepFor(booking);
  const stepping = useCall(step.call);
  const cancelling = useCancelForMember();
  const isPending = stepping.isPending || cancelling.isPending;
  const disabled = !useOnline() || isPending;
  const error = stepping.error ?? cancelling.error;

  const takeStep = () => {
    cancelling.reset();
    stepping.mutate({sessionId, userId});
  };
  const cancel = () => {
    stepping.reset();
    cancelling.ask(booking);
  };

  const mark = isPending ? (
    <ActivityIndicator size={MARK_SIZE} aria-label="Saving" />
  ) : (
    <Icon name={icon} tone={tone} size={MARK_SIZE} />
  );
  const actions = (
    <View style={styles.actions}>
      {offersStep(booking, isFull, now) && (
        <TextButton
          label={step.label}
          spokenLabel={`${step.label}: ${name}`}
          tone={booking.state === 'attended' ? 'muted' : 'primary'}
          disabled={disabled}
          onPress={takeStep}
        />
      )}
      {isActive(booking) && now < booking.endsAt && (
        <IconButton
          icon="close-circle-outline"
          label={`Cancel for ${name}`}
          tone="muted"
          disabled={disabled}
          onPress={cancel}
        />
      )}
    </View>
  );

  return (
    <View style={error && styles.withError}>
      <View style={styles.row}>
        <View style={[styles.name, {flexBasis: NARROWEST_NAME * fontScale}]}>
          <Row leading={mark} title={name} caption={caption} />
        </View>
        {actions}
      </View>
      <InlineError error={error} />
    </View>
  );
};

export default memo(AttendeeRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  name: {flexGrow: 1, flexShrink: 1},
  // The last touch target reaches into the card's padding.
  actions: {flexDirection: 'row', marginRight: -space.sm},
  withError: {paddingBottom: space.md},
});
