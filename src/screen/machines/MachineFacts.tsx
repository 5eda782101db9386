import {StyleSheet} from 'react-native';
import {Card, Disc, Icon, Row, Tag} from '../../components';
import type {Machine} from '../../domain/machines/machine';
import {useClub} from '../../hooks/clubs/useClubs';
import {useNow} from '../../hooks/useNow';
import {useLastLift} from '../../hooks/workouts/useLastLift';
import {timeAgo} from '../../utils/dateWording';
import {joinFacts} from '../../utils/joinFacts';
import {CATEGORY_NAMES} from '../../utils/machineWording';
import {space} from '../../utils/spacing';
import CategoryIcon from './CategoryIcon';

interface MachineFactsProps {
  machine: Machine;
}

/** What and where the machine is, and what the member last did on it. */
const MachineFacts = ({machine}: MachineFactsProps) => {
  const club = useClub(machine.clubId);
  const lastLift = useLastLift(machine.id);
  const now = useNow();

  return (
    <>
      <Card style={styles.card}>
        <Row
          leading={<CategoryIcon category={machine.category} />}
          title={CATEGORY_NAMES[machine.category]}
          caption={joinFacts(club.name, machine.qrCode)}
        />
      </Card>
      {lastLift && (
        <Card style={styles.card}>
          <Row
            leading={
              <Disc>
                <Icon name="history" tone="accent" size={20} />
              </Disc>
            }
            title="Last time"
            body={lastLift.summary}
            status={
              <Tag label={timeAgo(lastLift.doneAt, now, club.timeZone)} />
            }
          />
        </Card>
      )}
    </>
  );
};

export default MachineFacts;

const styles = StyleSheet.create({
  card: {paddingVertical: space.xs},
});
