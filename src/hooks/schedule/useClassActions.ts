import {showSuccess, useConfirm} from '../../components';
import type {ClassType} from '../../domain/schedule/classType';
import {useCall} from '../data/useCall';

export function useClassActions() {
  const confirm = useConfirm();
  const removing = useCall('removeClassType');
  const restoring = useCall('restoreClassType');

  const remove = async ({id, name}: ClassType) => {
    const sure = await confirm({
      title: `Remove ${name}?`,
      message:
        'If it has sessions, it is archived: they stay on the timetable, and you can restore it. Otherwise it is deleted.',
      confirmLabel: 'Yes, remove',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (sure) {
      restoring.reset();
      removing.mutate(
        {classTypeId: id},
        {onSuccess: outcome => showSuccess(`${name} ${outcome}`)},
      );
    }
  };

  const restore = ({id, name}: ClassType) => {
    removing.reset();
    restoring.mutate(
      {classTypeId: id},
      {onSuccess: () => showSuccess(`${name} restored`)},
    );
  };

  return {
    remove,
    restore,
    isPending: removing.isPending || restoring.isPending,
    error: removing.error ?? restoring.error,
  };
}
