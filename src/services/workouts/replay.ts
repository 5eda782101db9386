import {asRefusal} from '../../domain/refusal';
import {SECOND} from '../../domain/time';
import type {Edit} from '../../domain/workouts/edits';
import type {StoredList} from '../offline/storedList';
import type {Outcome} from './sendEdit';

export const RETRY_MS = 20 * SECOND;

interface Replay {
  queue: StoredList<Edit>;
  send(edit: Edit): Promise<Outcome>;
  /** Called just before a stored edit leaves the queue. */
  onSynced(edit: Edit): void;
}

/** Sends what is queued, and whatever joins it, in turn. Returns how to stop. */
export function startReplay({queue, send, onSynced}: Replay): () => void {
  let stopped = false;
  let sending = false;

  async function sendOne(edit: Edit) {
    // The member may change the same workout again while this is on its way.
    const isStillQueued = () => queue.get(edit.id) === edit;
    try {
      const outcome = await send(edit);
      if (isStillQueued()) {
        if (outcome === 'stored') {
          onSynced(edit);
        }
        queue.remove(edit.id);
      }
    } catch (error) {
      // Any other failure leaves the edit waiting for the next round.
      if (asRefusal(error).code === 'not-allowed' && isStillQueued()) {
        queue.put({...edit, refused: true});
      }
    }
  }

  async function sendRound() {
    if (sending) {
      return;
    }
    sending = true;
    const tried = new Set<Edit>();
    const next = () =>
      queue.state().entries.find(edit => !edit.refused && !tried.has(edit));
    for (let edit = next(); edit && !stopped; edit = next()) {
      tried.add(edit);
      await sendOne(edit);
    }
    sending = false;
  }

  const timer = setInterval(sendRound, RETRY_MS);
  const unsubscribe = queue.subscribe(sendRound);
  sendRound();

  return () => {
    stopped = true;
    clearInterval(timer);
    unsubscribe();
  };
}
