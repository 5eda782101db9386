import {useEffect, useEffectEvent, useState} from 'react';
import {showSuccess} from '../../components';
import type {Session} from '../../domain/booking/session';
import {
  sessionDetailsSchema,
  type Scope,
  type SessionDetails,
} from '../../domain/schedule/calls';
import {changedDetails, detailsOf} from '../../domain/schedule/revision';
import {useCall} from '../../hooks/data/useCall';
import {useForm} from '../../hooks/useForm';
import {useSaveAfterClashCheck} from './useSaveAfterClashCheck';

function fieldsOf(details: SessionDetails) {
  return {
    ...details,
    durationMin: String(details.durationMin),
    capacity: String(details.capacity),
    coachId: details.coachId ?? '',
  };
}

export function useEditSessionForm(
  session: Session,
  scope: Scope,
  timeZone: string,
) {
  const editing = useCall('editSessions');
  const saveAfterClashCheck = useSaveAfterClashCheck(timeZone);
  const stored = detailsOf(session, timeZone);
  const [before, setBefore] = useState(stored);

  const form = useForm({
    schema: sessionDetailsSchema,
    initialValues: fieldsOf(before),
    onSubmit: async (after, close) => {
      const changes = changedDetails(before, after);
      const edit = {...changes, sessionId: session.id, scope};
      const saved = await saveAfterClashCheck(allowClashes =>
        editing.mutateAsync({...edit, allowClashes}),
      );
      if (saved) {
        showSuccess('Changes saved');
        close();
      }
    },
  });

  // The form may open on a cached copy, so it follows the server until it is edited.
  const followServer = useEffectEvent(() => {
    if (!form.dirty && !form.isSubmitting) {
      setBefore(stored);
      form.resetForm({values: fieldsOf(stored)});
    }
  });
  useEffect(() => followServer(), [session]);

  return form;
}
