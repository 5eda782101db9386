import type {Firestore} from 'firebase-admin/firestore';
import {MAX_DEALS_PER_PARTNER} from '../../../src/domain/deals/deal';
import {collectionOf} from '../core/documents';

/** All of a partner's deals, ended ones included. */
export function dealsOf(db: Firestore, partnerId: string) {
  return collectionOf(db, 'deals')
    .where('partnerId', '==', partnerId)
    .limit(MAX_DEALS_PER_PARTNER);
}
