import {View} from 'react-native';
import {Divider} from 'react-native-paper';
import {Card, Text} from '../../components';
import {useMembership} from '../../core/account';
import type {ContactMessage} from '../../domain/messages/contactMessage';
import {formatPhone} from '../../domain/phone';
import {dayAndClockAt} from '../../domain/time';
import {useClub} from '../../hooks/clubs/useClubs';
import {useNow} from '../../hooks/useNow';
import {foreignZoneName} from '../../utils/dateWording';
import {joinFacts} from '../../utils/joinFacts';
import ClubAnswer from './ClubAnswer';
import {senderName} from './wording';

interface ReceivedMessageProps {
  message: ContactMessage;
}

/** A message as staff read it: who wrote, what they wrote and the club's reply. */
const ReceivedMessage = ({message}: ReceivedMessageProps) => {
  const {sender, clubId, clubIds, sentAt} = message;
  const now = useNow();
  const {timeZone} = useClub(clubId);
  const otherClubs = useMembership()
    .clubs.filter(({id}) => id !== clubId && clubIds.includes(id))
    .map(({name}) => name);

  return (
    <Card>
      <View>
        <Text variant="bodyStrong">{senderName(message)}</Text>
        <Text variant="caption" tone="muted" selectable>
          {sender
            ? `${sender.email}\n${formatPhone(sender.phone)}`
            : 'This account was deleted, so a reply would reach nobody.'}
        </Text>
      </View>
      <Divider bold />
      <View>
        <Text role="heading" variant="title">
          {message.subject}
        </Text>
        <Text variant="caption" tone="muted">
          {joinFacts(
            `Sent ${dayAndClockAt(sentAt, timeZone)}`,
            foreignZoneName(timeZone, sentAt),
          )}
        </Text>
        {otherClubs.length > 0 && (
          <Text variant="caption" tone="muted">
            Also sent to {otherClubs.join(', ')}
          </Text>
        )}
      </View>
      <Text selectable>{message.body}</Text>
      {message.state === 'answered' && <ClubAnswer copy={message} now={now} />}
    </Card>
  );
};

export default ReceivedMessage;
