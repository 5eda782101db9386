import {StyleSheet, View} from 'react-native';
import {Text} from '../../components';
import type {ContactMessage} from '../../domain/messages/contactMessage';
import type {Instant} from '../../domain/time';
import {useClub} from '../../hooks/clubs/useClubs';
import {timeAgo} from '../../utils/dateWording';
import {usePalette} from '../../utils/palette';
import {radius, space} from '../../utils/spacing';
import {SENT_TAGS} from './wording';

interface ClubAnswerProps {
  copy: ContactMessage;
  now: Instant;
}

/** How far one club has got with a message, and its reply once there is one. */
const ClubAnswer = ({copy, now}: ClubAnswerProps) => {
  const palette = usePalette();
  const {name, timeZone} = useClub(copy.clubId);
  const {label, tone} = SENT_TAGS[copy.state];

  return (
    <View style={[styles.answer, {backgroundColor: palette.inset}]}>
      <View accessible aria-label={`${name}: ${label}`} style={styles.heading}>
        <Text variant="bodyStrong" style={styles.club}>
          {name}
        </Text>
        <Text variant="captionStrong" tone={tone}>
          {label}
        </Text>
      </View>
      {copy.repliedAt !== null && (
        <>
          <Text selectable>{copy.reply}</Text>
          <Text variant="caption" tone="muted">
            {timeAgo(copy.repliedAt, now, timeZone)}
          </Text>
        </>
      )}
    </View>
  );
};

export default ClubAnswer;

const styles = StyleSheet.create({
  answer: {padding: space.md, borderRadius: radius.tile},
  heading: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  club: {flex: 1},
});
