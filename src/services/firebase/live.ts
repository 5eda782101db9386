import {
  onSnapshot,
  type DocumentReference,
  type Query,
} from 'firebase/firestore';
import type {Refusal} from '../../domain/refusal';
import type {SavePolicy} from '../offline/savedQueries';
import {PATIENCE_MS} from './answered';
import {toRefusal, UNREACHABLE} from './toRefusal';

/** Reports each value that the server confirms. Returns how to stop. */
export type Watch<Value> = (
  onValue: (value: Value) => void,
  onError: (refusal: Refusal) => void,
) => () => void;

/** Data that keeps itself up to date. Screens get it through `useLive`. */
export interface Live<Value> {
  key: readonly unknown[];
  watch: Watch<Value>;
  /** Set it to keep a copy on the phone, for use offline. */
  save?: SavePolicy;
}

// Offline, Firestore reports its empty cache as if nothing existed. Only what
// the server confirmed is passed on, so that saved data is never replaced.
const WITH_METADATA = {includeMetadataChanges: true};

export function watchQuery<Model>(query: Query<Model>): Watch<Model[]> {
  return (onValue, onError) =>
    onSnapshot(query, WITH_METADATA, {
      next: ({metadata, docs}) => {
        if (!metadata.fromCache) {
          onValue(docs.map(document => document.data()));
        }
      },
      error: failure => onError(toRefusal(failure)),
    });
}

export function watchDoc<Model>(
  ref: DocumentReference<Model>,
): Watch<Model | null> {
  return (onValue, onError) =>
    onSnapshot(ref, WITH_METADATA, {
      next: snapshot => {
        if (!snapshot.metadata.fromCache) {
          onValue(snapshot.data() ?? null);
        }
      },
      error: failure => onError(toRefusal(failure)),
    });
}

/** Firestore shares one stream between equal listeners, so this adds no reads. */
export function firstValue<Value>(
  watch: Watch<Value>,
  signal: AbortSignal,
): Promise<Value> {
  let stop: () => void;
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<Value>((resolve, reject) => {
    stop = watch(resolve, reject);
    timer = setTimeout(() => reject(UNREACHABLE), PATIENCE_MS);
    signal.addEventListener('abort', reject);
  }).finally(() => {
    stop();
    clearTimeout(timer);
  });
}
