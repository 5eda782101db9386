import {useState} from 'react';
import {dateAt, type CalendarDate} from '../domain/time';
import {useNow} from './useNow';

/** The state of a DayStrip. It returns to today when the club's day turns. */
export function useSelectedDay(timeZone: string) {
  const today = dateAt(useNow(), timeZone);
  const [choice, setChoice] = useState({date: today, madeOn: today});

  return {
    today,
    selected: choice.madeOn === today ? choice.date : today,
    onSelect: (date: CalendarDate) => setChoice({date, madeOn: today}),
  };
}
