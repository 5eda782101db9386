import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text, TextButton} from '../../components';
import type {SentMessage} from '../../domain/messages/copies';
import {excerpt} from '../../domain/text';
import type {Instant} from '../../domain/time';
import {useHomeClub} from '../../hooks/clubs/useClubs';
import {timeAgo} from '../../utils/dateWording';
import {space} from '../../utils/spacing';
import ClubAnswer from './ClubAnswer';

const FOLDED_LENGTH = 160;

interface SentMessageRowProps {
  message: SentMessage;
  now: Instant;
}

const SentMessageRow = ({message, now}: SentMessageRowProps) => {
  const {subject, body, sentAt, copies} = message;
  const {timeZone} = useHomeClub();
  const [folded, setFolded] = useState(body.length > FOLDED_LENGTH);

  return (
    <View style={styles.message}>
      <View>
        <Text role="heading" variant="bodyStrong">
          {subject}
        </Text>
        <Text selectable>{folded ? excerpt(body, FOLDED_LENGTH) : body}</Text>
        <View style={styles.lastLine}>
          <Text variant="caption" tone="muted" style={styles.time}>
            {timeAgo(sentAt, now, timeZone)}
          </Text>
          {folded && (
            <TextButton
              label="Show all"
              spokenLabel={`Show all of ${subject}`}
              onPress={() => setFolded(false)}
            />
          )}
        </View>
      </View>
      {copies.map(copy => (
        <ClubAnswer key={copy.id} copy={copy} now={now} />
      ))}
    </View>
  );
};

export default SentMessageRow;

const styles = StyleSheet.create({
  message: {gap: space.sm, paddingVertical: space.md},
  lastLine: {flexDirection: 'row', alignItems: 'center'},
  time: {flex: 1},
});
