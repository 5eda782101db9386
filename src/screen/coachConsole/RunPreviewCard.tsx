import {StyleSheet, View} from 'react-native';
import {Card, Tag} from '../../components';
import {useUser} from '../../core/account';
import type {SlotRun} from '../../domain/assessments/calls';
import {slotsOfRun} from '../../domain/assessments/slotRun';
import type {Club} from '../../domain/clubs/club';
import {instantAt} from '../../domain/time';
import {foreignZoneName} from '../../utils/dateWording';
import {joinFacts} from '../../utils/joinFacts';
import {space} from '../../utils/spacing';
import {slotHours} from './slotWording';

interface RunPreviewCardProps {
  run: SlotRun;
  club: Club;
}

const RunPreviewCard = ({run, club}: RunPreviewCardProps) => {
  const slots = slotsOfRun(run, useUser(), club);
  const {timeZone} = club;
  const zone = foreignZoneName(
    timeZone,
    instantAt(run.date, run.time, timeZone),
  );
  return (
    <Card title={joinFacts('Members can book', zone)}>
      <View style={styles.slots}>
        {slots.map(slot => (
          <Tag key={slot.id} label={slotHours(slot, timeZone)} tone="primary" />
        ))}
      </View>
    </Card>
  );
};

export default RunPreviewCard;

const styles = StyleSheet.create({
  slots: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
});
