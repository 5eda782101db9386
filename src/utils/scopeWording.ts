import type {Session} from '../domain/booking/session';
import type {Scope} from '../domain/schedule/calls';
import {shareWeekday} from '../domain/schedule/revision';
import {countOf} from '../domain/text';
import {formatInstant} from '../domain/time';

/** One answer to "Apply to", and all that the session editor says of it. */
export interface ScopeOption {
  scope: Scope;
  label: string;
  hint: string;
  saveLabel: string;
  cancelLabel: string;
  cancelQuestion: string;
}

export const THIS_ONE: ScopeOption = {
  scope: 'one',
  label: 'This one',
  hint: 'The rest of its weekly repeat stays as it is.',
  saveLabel: 'Save changes',
  cancelLabel: 'Cancel this session',
  cancelQuestion: 'Cancel this session?',
};

function thisAndLater(laterText: string): ScopeOption {
  return {
    scope: 'andLater',
    label: 'This and later ones',
    hint: `Includes ${laterText}, on every day that it repeats. A new date moves only those on this weekday.`,
    saveLabel: 'Save this and later ones',
    cancelLabel: 'Cancel this and later ones',
    cancelQuestion: `Cancel this and ${laterText}?`,
  };
}

function thisWeekday(weekday: string, laterCount: number): ScopeOption {
  const laterText = countOf(laterCount, `later ${weekday}`);
  return {
    scope: 'sameWeekday',
    label: `This and later ${weekday}s`,
    hint: `Includes ${laterText}. The other days of the repeat stay as they are.`,
    saveLabel: `Save these ${weekday}s`,
    cancelLabel: `Cancel these ${weekday}s`,
    cancelQuestion: `Cancel this and ${laterText}?`,
  };
}

/** Only options that reach different sessions. `later` is absent until it has loaded. */
export function scopeOptions(
  session: Session,
  later: Session[] | undefined,
  timeZone: string,
): ScopeOption[] {
  if (session.seriesId === null || later?.length === 0) {
    return [THIS_ONE];
  }
  if (!later) {
    return [THIS_ONE, thisAndLater('all later sessions')];
  }
  const everyDay = thisAndLater(countOf(later.length, 'later session'));
  const onWeekday = later.filter(other =>
    shareWeekday(other, session, timeZone),
  );
  if (onWeekday.length === 0 || onWeekday.length === later.length) {
    return [THIS_ONE, everyDay];
  }
  const weekday = formatInstant(session.startsAt, timeZone, 'dddd');
  return [THIS_ONE, thisWeekday(weekday, onWeekday.length), everyDay];
}
