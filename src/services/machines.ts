import {limit, orderBy, query, where} from 'firebase/firestore';
import type {Machine} from '../domain/machines/machine';
import {DAY} from '../domain/time';
import type {Backend} from './firebase/backend';
import {collectionOf, docOf} from './firebase/documents';
import {watchDoc, watchQuery, type Live} from './firebase/live';

const KEPT_FOR_MS = 30 * DAY;

export function liveClubMachines(
  {db}: Backend,
  clubId: string,
): Live<Machine[]> {
  const watchCatalogue = watchDoc(docOf(db, 'machineCatalogues', clubId));
  return {
    key: ['machines', clubId],
    watch: (onValue, onError) =>
      watchCatalogue(catalogue => onValue(catalogue?.machines ?? []), onError),
  };
}

/** Each launch renews the phone's copy, so only a former home club's runs out. */
export function liveHomeMachines(
  backend: Backend,
  homeClubId: string,
): Live<Machine[]> {
  return {
    ...liveClubMachines(backend, homeClubId),
    save: {until: Date.now() + KEPT_FOR_MS},
  };
}

export function liveMachine(
  {db}: Backend,
  machineId: string,
): Live<Machine | null> {
  return {
    key: ['machine', machineId],
    watch: watchDoc(docOf(db, 'machines', machineId)),
  };
}

export function liveRetiredMachines(
  {db}: Backend,
  clubId: string,
  count: number,
): Live<Machine[]> {
  const retired = query(
    collectionOf(db, 'machines'),
    where('clubId', '==', clubId),
    where('retired', '==', true),
    orderBy('name'),
    limit(count),
  );
  return {key: ['retiredMachines', clubId, count], watch: watchQuery(retired)};
}
