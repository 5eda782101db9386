import {useEffect, useState} from 'react';
import {AccessibilityInfo, Vibration} from 'react-native';
import {SECOND, type Period} from '../../../domain/time';
import {secondsLeft} from '../../../domain/workouts/run';

const TICK_MS = 250;
/** A rest that ended longer ago, while the app was away, ends in silence. */
const JUST_ENDED_MS = 2 * SECOND;

/** The seconds left of a rest, read from the clock. Buzzes when it runs out. */
export function useCountdown(rest: Period): number {
  const [seconds, setSeconds] = useState(() => secondsLeft(rest, Date.now()));

  useEffect(() => {
    const timer = setInterval(() => {
      const now = Date.now();
      setSeconds(secondsLeft(rest, now));
      if (now < rest.endsAt) {
        return;
      }
      clearInterval(timer);
      if (now - rest.endsAt < JUST_ENDED_MS) {
        Vibration.vibrate();
        AccessibilityInfo.announceForAccessibility('Rest is over');
      }
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [rest]);

  return seconds;
}
