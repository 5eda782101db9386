import {StyleSheet, View} from 'react-native';
import {AlertText, Icon, Text, Touchable} from '../../../components';
import {fieldErrors} from '../../../domain/fieldErrors';
import {effortSchema, type EffortValues} from '../../../domain/workouts/form';
import {
  isDone,
  type RunExercise,
  type RunSet,
} from '../../../domain/workouts/run';
import {radius, space} from '../../../utils/spacing';
import {setSummary} from '../../../utils/workoutWording';
import MeasureInput from './MeasureInput';

interface SetRowProps {
  exercise: RunExercise;
  set: RunSet;
  number: number;
  onAdjust(measure: keyof EffortValues, text: string): void;
  onTick(): void;
  onUntick(): void;
}

const SetRow = ({
  exercise,
  set,
  number,
  onAdjust,
  onTick,
  onUntick,
}: SetRowProps) => {
  const done = isDone(set);
  const errors = fieldErrors(effortSchema, set);
  const [error] = Object.values(errors);
  const place = `${exercise.name}, set ${number}`;

  return (
    <View>
      <View style={styles.row}>
        <Text variant="captionStrong" tone="muted" style={styles.number}>
          Set {number}
        </Text>
        <View style={styles.measures}>
          {done ? (
            <Text variant="bodyStrong" tone="success" style={styles.summary}>
              {setSummary(effortSchema.cast(set))}
            </Text>
          ) : (
            exercise.measures.map(measure => (
              <MeasureInput
                key={measure}
                measure={measure}
                place={place}
                value={set[measure]}
                error={errors[measure]}
                onChange={text => onAdjust(measure, text)}
              />
            ))
          )}
        </View>
        <Touchable
          role="checkbox"
          aria-label={place}
          aria-checked={done}
          disabled={error !== undefined}
          onPress={done ? onUntick : onTick}
          style={styles.tick}>
          <Icon
            name={done ? 'check-circle' : 'circle-outline'}
            tone={done ? 'success' : 'outline'}
            size={34}
          />
        </Touchable>
      </View>
      {error && <AlertText centered>{error}</AlertText>}
    </View>
  );
};

export default SetRow;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginRight: -space.md,
  },
  number: {minWidth: 38, paddingRight: space.xs},
  measures: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  summary: {paddingLeft: space.md},
  tick: {alignItems: 'center', borderRadius: radius.pill},
});
