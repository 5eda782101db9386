import {useNavigation} from '@react-navigation/native';
import {IconButton} from '../../components';
import type {Exercise} from '../../domain/workouts/workout';

interface WatchButtonProps {
  exercise: Pick<Exercise, 'machineId' | 'name'>;
}

/** Opens the machine that an exercise is done on, if it has one. */
const WatchButton = ({exercise: {machineId, name}}: WatchButtonProps) => {
  const navigation = useNavigation();
  return (
    machineId !== null && (
      <IconButton
        icon="play-circle-outline"
        label={`Watch how to do ${name}`}
        tone="primary"
        onPress={() => navigation.navigate('Machine', {machineId})}
      />
    )
  );
};

export default WatchButton;
