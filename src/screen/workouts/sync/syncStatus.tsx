import {Tag} from '../../../components';
import type {Edit} from '../../../domain/workouts/edits';

/** The tag for a workout or a log that the server does not have yet. */
export function syncStatus(edits: Edit[], id: string) {
  const edit = edits.find(queued => queued.id === id);
  if (!edit) {
    return undefined;
  }
  return edit.refused ? (
    <Tag label="Not synced" tone="error" />
  ) : (
    <Tag label="Waiting to sync" tone="warning" />
  );
}
