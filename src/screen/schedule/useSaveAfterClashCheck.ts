import {useConfirm} from '../../components';
import type {SaveOutcome} from '../../domain/schedule/calls';
import type {Clash} from '../../domain/schedule/clashes';
import {countOf} from '../../domain/text';
import {dayAndClockAt} from '../../domain/time';

const MOST_LISTED = 3;

function describe(clash: Clash, timeZone: string): string {
  const shared = [clash.room, clash.coachName].filter(Boolean).join(' and ');
  return `${clash.className} has ${shared} on ${dayAndClockAt(clash.startsAt, timeZone)}.`;
}

function listOf(clashes: Clash[], timeZone: string): string {
  const lines = clashes
    .slice(0, MOST_LISTED)
    .map(clash => describe(clash, timeZone));
  if (clashes.length > MOST_LISTED) {
    lines.push(`And ${clashes.length - MOST_LISTED} more.`);
  }
  return lines.join('\n\n');
}

/** Shows any clashes and asks before saving. Resolves to whether it saved. */
export function useSaveAfterClashCheck(timeZone: string) {
  const confirm = useConfirm();

  return async (save: (allowClashes: boolean) => Promise<SaveOutcome>) => {
    const {clashes} = await save(false);
    if (clashes.length === 0) {
      return true;
    }
    const sure = await confirm({
      title: `${countOf(clashes.length, 'clash', 'clashes')} on the timetable`,
      message: listOf(clashes, timeZone),
      confirmLabel: 'Save anyway',
      cancelLabel: 'Keep editing',
    });
    if (sure) {
      await save(true);
    }
    return sure;
  };
}
