import {limit, orderBy, query, where} from 'firebase/firestore';
import type {
  AssessmentResult,
  AssessmentSlot,
} from '../domain/assessments/assessment';
import type {Club} from '../domain/clubs/club';
import {wholeDay, type CalendarDate} from '../domain/time';
import type {Backend} from './firebase/backend';
import {collectionOf, docOf} from './firebase/documents';
import {watchDoc, watchQuery, type Live} from './firebase/live';

export const CLUB_SLOTS_KEY = 'clubSlots';
export const RESULTS_KEY = 'assessmentResults';

const MOST_BOOKED_WITH_COACH = 100;

function slotsAt({db}: Backend, clubId: string) {
  return query(
    collectionOf(db, 'assessmentSlots'),
    where('clubId', '==', clubId),
  );
}

export function liveOpenSlots(
  backend: Backend,
  clubId: string,
  count: number,
): Live<AssessmentSlot[]> {
  const open = query(
    slotsAt(backend, clubId),
    where('state', '==', 'open'),
    where('startsAt', '>', Date.now()),
    orderBy('startsAt'),
    limit(count),
  );
  return {key: ['openSlots', clubId, count], watch: watchQuery(open)};
}

/** A member holds one future slot at most, so only their latest can be it. */
export function liveLatestBookedSlot(
  {db}: Backend,
  memberId: string,
): Live<AssessmentSlot[]> {
  const latest = query(
    collectionOf(db, 'assessmentSlots'),
    where('memberId', '==', memberId),
    where('state', '==', 'booked'),
    orderBy('startsAt', 'desc'),
    limit(1),
  );
  return {key: ['latestBookedSlot'], watch: watchQuery(latest), save: 'always'};
}

export function liveSlotsOnDay(
  backend: Backend,
  club: Club,
  date: CalendarDate,
): Live<AssessmentSlot[]> {
  const {startsAt, endsAt} = wholeDay(date, club.timeZone);
  const slots = query(
    slotsAt(backend, club.id),
    where('startsAt', '>=', startsAt),
    where('startsAt', '<', endsAt),
    orderBy('startsAt'),
  );
  return {key: [CLUB_SLOTS_KEY, club.id, startsAt], watch: watchQuery(slots)};
}

export function liveSlotsBookedWith(
  backend: Backend,
  clubId: string,
  coachId: string,
): Live<AssessmentSlot[]> {
  const booked = query(
    slotsAt(backend, clubId),
    where('coachId', '==', coachId),
    where('state', '==', 'booked'),
    orderBy('startsAt'),
    limit(MOST_BOOKED_WITH_COACH),
  );
  return {key: [CLUB_SLOTS_KEY, clubId, 'booked'], watch: watchQuery(booked)};
}

export function liveSlot(
  {db}: Backend,
  slotId: string,
): Live<AssessmentSlot | null> {
  return {
    key: ['assessmentSlot', slotId],
    watch: watchDoc(docOf(db, 'assessmentSlots', slotId)),
  };
}

/** Health data, so it is never saved on the phone. */
export function liveResults(
  {db}: Backend,
  memberId: string,
  count: number,
): Live<AssessmentResult[]> {
  const results = query(
    collectionOf(db, 'assessmentResults'),
    where('memberId', '==', memberId),
    orderBy('assessedAt', 'desc'),
    limit(count),
  );
  return {key: [RESULTS_KEY, count], watch: watchQuery(results)};
}

export function liveResult(
  {db}: Backend,
  resultId: string,
): Live<AssessmentResult | null> {
  return {
    key: ['assessmentResult', resultId],
    watch: watchDoc(docOf(db, 'assessmentResults', resultId)),
  };
}
