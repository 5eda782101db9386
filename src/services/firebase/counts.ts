import {getCountFromServer, type Query} from 'firebase/firestore';
import {answered} from './answered';

/** A badge says "9+" from here on, so its query need not read more. */
export const MOST_ON_BADGE = 10;

export async function fetchCount(query: Query): Promise<number> {
  return (await answered(getCountFromServer(query))).data().count;
}
