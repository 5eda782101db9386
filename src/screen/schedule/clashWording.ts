import type {Clash} from '../../domain/schedule/clashes';
import {countOf} from '../../domain/text';
import {dayAndClockAt, type Instant} from '../../domain/time';

function causeOf({room, coachName, className}: Clash): string {
  if (className === null) {
    return `${coachName} has an assessment slot`;
  }
  return room && coachName
    ? `${room} and ${coachName} are taken by ${className}`
    : `${room ?? coachName} is taken by ${className}`;
}

/** A sentence for each cause, so that a weekly clash does not bury a single one. */
export function wordClashes(clashes: Clash[], timeZone: string): string {
  const causes = new Map<string, {first: Instant; more: number}>();
  for (const clash of clashes) {
    const seen = causes.get(causeOf(clash));
    if (seen) {
      seen.more += 1;
    } else {
      causes.set(causeOf(clash), {first: clash.startsAt, more: 0});
    }
  }
  return [...causes]
    .map(([cause, {first, more}]) => {
      const again = more > 0 ? `, and ${countOf(more, 'more time')}` : '';
      return `${cause} on ${dayAndClockAt(first, timeZone)}${again}.`;
    })
    .join('\n\n');
}
