import {StyleSheet, View} from 'react-native';
import {CircularProgress} from 'react-native-circular-progress';
import {Text, TextButton} from '../../../components';
import type {Period} from '../../../domain/time';
import {
  EXTRA_REST_SEC,
  longerRest,
  secondsLeft,
} from '../../../domain/workouts/run';
import {usePalette} from '../../../utils/palette';
import {space} from '../../../utils/spacing';
import {countdownText} from '../../../utils/workoutWording';
import {useCountdown} from './useCountdown';

interface RestTimerProps {
  rest: Period;
  onChange(rest: Period | null): void;
}

const RestTimer = ({rest, onChange}: RestTimerProps) => {
  const palette = usePalette();
  const seconds = useCountdown(rest);

  if (seconds === 0) {
    return (
      <Text variant="bodyStrong" tone="success" centered>
        Rest is over. On to the next set.
      </Text>
    );
  }
  return (
    <View style={styles.timer}>
      <CircularProgress
        size={44}
        width={7}
        rotation={0}
        lineCap="round"
        fill={(100 * seconds) / secondsLeft(rest, rest.startsAt)}
        tintColor={palette.primary}
        backgroundColor={palette.tint2}
      />
      <View accessible role="timer" style={styles.words}>
        <Text variant="figure">{countdownText(seconds)}</Text>
        <Text variant="caption" tone="muted">
          Rest left
        </Text>
      </View>
      <TextButton
        label={`+${EXTRA_REST_SEC} s`}
        spokenLabel={`Rest ${EXTRA_REST_SEC} seconds longer`}
        onPress={() => onChange(longerRest(rest))}
      />
      <TextButton
        label="Skip"
        spokenLabel="Skip the rest"
        onPress={() => onChange(null)}
      />
    </View>
  );
};

export default RestTimer;

const styles = StyleSheet.create({
  timer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.md,
  },
  words: {flexGrow: 1},
});
