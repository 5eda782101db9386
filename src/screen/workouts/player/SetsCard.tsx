import {useEffect, useState} from 'react';
import {Ordinal} from '../../../components';
import {
  adjustSet,
  isDone,
  tickSet,
  untickSet,
  type Run,
  type RunExercise,
} from '../../../domain/workouts/run';
import {progressText} from '../../../utils/workoutWording';
import FoldingCard from '../FoldingCard';
import WatchButton from '../WatchButton';
import SetRow from './SetRow';

interface SetsCardProps {
  run: Run;
  exercise: RunExercise;
  index: number;
  isNext: boolean;
  onChange(run: Run): void;
}

/** Opens when its turn comes and folds when it is done. A tap does either too. */
const SetsCard = ({run, exercise, index, isNext, onChange}: SetsCardProps) => {
  const [open, setOpen] = useState(isNext);
  useEffect(() => setOpen(isNext), [isNext]);

  return (
    <FoldingCard
      leading={<Ordinal index={index} done={exercise.sets.every(isDone)} />}
      title={exercise.name}
      caption={progressText(exercise.sets)}
      actions={<WatchButton exercise={exercise} />}
      open={open}
      onToggle={() => setOpen(!open)}>
      {exercise.sets.map((set, setIndex) => (
        <SetRow
          key={setIndex}
          exercise={exercise}
          set={set}
          number={setIndex + 1}
          onAdjust={(measure, text) =>
            onChange(adjustSet(run, exercise, setIndex, measure, text))
          }
          onTick={() => onChange(tickSet(run, exercise, setIndex, Date.now()))}
          onUntick={() => onChange(untickSet(run, exercise, setIndex))}
        />
      ))}
    </FoldingCard>
  );
};

export default SetsCard;
