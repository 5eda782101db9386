import {showSuccess, useConfirm, type Question} from '../../components';
import {useUser} from '../../core/account';
import type {Person} from '../../domain/desk/person';
import {roleChangeSchema} from '../../domain/network/calls';
import {
  positionOf,
  stopsCoaching,
  type Position,
} from '../../domain/network/team';
import {useStaffClub} from '../clubs/useStaffClub';
import {useCall} from '../data/useCall';
import {useForm} from '../useForm';

/** Null for a change that is simply undone by changing it back. */
function warningFor(
  person: Person,
  next: Position,
  isSelf: boolean,
): Pick<Question, 'title' | 'message' | 'destructive'> | null {
  if (stopsCoaching(person, next)) {
    return {
      title:
        next.role === 'coach'
          ? `Move ${person.name} to another club?`
          : `Take ${person.name} off coaching?`,
      message:
        'Their upcoming assessments are cancelled, and their upcoming sessions are left without a coach. Everyone booked is told.',
      destructive: true,
    };
  }
  if (isSelf && next.role !== 'admin') {
    return {
      title: 'Stop being an admin?',
      message: 'Only another admin can give you the role back.',
      destructive: true,
    };
  }
  if (person.role !== 'admin' && next.role === 'admin') {
    return {
      title: `Make ${person.name} an admin?`,
      message: "They can then change every club and anyone's role, yours too.",
    };
  }
  return null;
}

export function useRoleForm(person: Person) {
  const isSelf = useUser().id === person.id;
  const {club} = useStaffClub();
  const confirm = useConfirm();
  const setRole = useCall('setRole');

  return useForm({
    schema: roleChangeSchema,
    initialValues: {
      userId: person.id,
      role: person.role,
      staffClubId: person.staffClubId ?? club.id,
    },
    onSubmit: async (change, close) => {
      const next = positionOf(change.role, change.staffClubId);
      const warning = warningFor(person, next, isSelf);
      const sure =
        !warning ||
        (await confirm({
          ...warning,
          confirmLabel: 'Yes, change role',
          cancelLabel: 'Not now',
        }));
      if (sure) {
        await setRole.mutateAsync(change);
        showSuccess('Role saved');
        close();
      }
    },
  });
}
