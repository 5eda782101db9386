import {useConfirm} from '../../components';
import type {SaveOutcome} from '../../domain/schedule/calls';
import {countOf} from '../../domain/text';
import {wordClashes} from './clashWording';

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
      message: wordClashes(clashes, timeZone),
      confirmLabel: 'Save anyway',
      cancelLabel: 'Keep editing',
    });
    if (sure) {
      await save(true);
    }
    return sure;
  };
}
