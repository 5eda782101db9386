import type {AssessmentSlot} from '../../domain/assessments/assessment';
import {dateAt, type CalendarDate} from '../../domain/time';

export interface SlotDay {
  id: CalendarDate;
  slots: AssessmentSlot[];
}

/** Only the days that have a slot, in the slots' order. */
export function groupByDay(
  slots: AssessmentSlot[],
  timeZone: string,
): SlotDay[] {
  const days = new Map<CalendarDate, SlotDay>();
  for (const slot of slots) {
    const id = dateAt(slot.startsAt, timeZone);
    const earlier = days.get(id)?.slots ?? [];
    days.set(id, {id, slots: [...earlier, slot]});
  }
  return [...days.values()];
}
