import {memo} from 'react';
import type {Booking} from '../../domain/booking/booking';
import type {Session} from '../../domain/booking/session';
import {clockAt, type Instant} from '../../domain/time';
import {durationText, sessionStatus} from '../../utils/bookingWording';
import {joinFacts} from '../../utils/joinFacts';
import Tag from '../basics/Tag';
import Row from './Row';
import TimeBlock from './TimeBlock';

interface SessionRowProps {
  session: Session;
  booking: Booking | null;
  timeZone: string;
  now: Instant;
  onOpen(sessionId: string): void;
}

const SessionRow = ({
  session,
  booking,
  timeZone,
  now,
  onOpen,
}: SessionRowProps) => (
  <Row
    leading={
      <TimeBlock
        time={clockAt(session.startsAt, timeZone)}
        caption={durationText(session)}
        color={session.color}
      />
    }
    title={session.className}
    caption={joinFacts(session.coachName, session.room)}
    status={<Tag {...sessionStatus(session, booking, timeZone, now)} />}
    onPress={() => onOpen(session.id)}
  />
);

// In a rush the counts change many times a second, one session at a time.
export default memo(SessionRow);
