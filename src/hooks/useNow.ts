import {focusManager} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {MINUTE, type Instant} from '../domain/time';

/** The phone's time, renewed on each minute and on return to the foreground. */
export function useNow(): Instant {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const renew = () => setNow(Date.now());
    const timer = setTimeout(renew, MINUTE - (now % MINUTE));
    const stopWatchingFocus = focusManager.subscribe(renew);
    return () => {
      clearTimeout(timer);
      stopWatchingFocus();
    };
  }, [now]);

  return now;
}
