import {useEffect, useRef} from 'react';
import {SECOND, type Instant} from '../../domain/time';

/** Long enough that a blurred frame or a shaky hand is not a new sighting. */
const OUT_OF_VIEW_AFTER_MS = 2 * SECOND;

/** The camera reads a code on every frame. This passes on the first of each run. */
export function useOncePerSighting(
  onCode: (text: string) => void,
  scanning: boolean,
): (text: string) => void {
  const lastSeenAt = useRef(new Map<string, Instant>());

  useEffect(() => {
    if (scanning) {
      lastSeenAt.current.clear();
    }
  }, [scanning]);

  return text => {
    const now = Date.now();
    const seenAt = lastSeenAt.current.get(text) ?? -Infinity;
    lastSeenAt.current.set(text, now);
    // Frames keep coming for a moment after the camera is told to stop.
    if (scanning && now - seenAt > OUT_OF_VIEW_AFTER_MS) {
      onCode(text);
    }
  };
}
