import type {Edit} from '../../../domain/workouts/edits';
import {useQueuedEdits} from '../../../hooks/workouts/useStored';
import RefusedEditCard from './RefusedEditCard';
import StorageWarning from './StorageWarning';

const workoutIdOf = (edit: Edit) =>
  'log' in edit ? edit.log.workoutId : edit.workout.id;

interface SyncProblemsProps {
  /** Leaves out the refusals of other workouts. */
  workoutId?: string;
}

/** What the phone could not store, and what the server refused. */
const SyncProblems = ({workoutId}: SyncProblemsProps) => {
  const refused = useQueuedEdits().filter(
    edit => edit.refused && (!workoutId || workoutIdOf(edit) === workoutId),
  );
  return (
    <>
      <StorageWarning />
      {refused.map(edit => (
        <RefusedEditCard key={edit.id} edit={edit} />
      ))}
    </>
  );
};

export default SyncProblems;
