import {InlineError} from '../../../components';
import {useWorkoutStore} from '../../../core/WorkoutStoreProvider';
import {Refusal} from '../../../domain/refusal';
import {useIsAtRisk} from '../../../hooks/workouts/useStored';

const NOT_STORED = new Refusal(
  'unexpected',
  "This phone couldn't store your latest changes, so closing Spotwell could lose them. Free up some space.",
);

const StorageWarning = () => {
  const {queue, drafts, runs} = useWorkoutStore();
  const risks = [useIsAtRisk(queue), useIsAtRisk(drafts), useIsAtRisk(runs)];
  return (
    <InlineError
      error={risks.includes(true) ? NOT_STORED : null}
      onRetry={() => [queue, drafts, runs].forEach(list => list.flush())}
    />
  );
};

export default StorageWarning;
