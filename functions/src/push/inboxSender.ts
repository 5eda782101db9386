import {GrpcStatus, type Firestore} from 'firebase-admin/firestore';
import {newId} from '../../../src/domain/ids';
import type {PushSender} from '../../../src/domain/push/interfaces';
import type {Instant} from '../../../src/domain/time';
import {docOf} from '../core/documents';

function unlessAlreadySent(error: {code: GrpcStatus}): void {
  if (error.code !== GrpcStatus.ALREADY_EXISTS) {
    throw error;
  }
}

/** Push without a vendor: a notification document for each member. */
export function createInboxSender(
  db: Firestore,
  clock: () => Instant,
): PushSender {
  return {
    async send(userIds, title, body, {link, onceKey = newId()} = {}) {
      const message = {
        title,
        body,
        link: link ?? null,
        createdAt: clock(),
        read: false,
      };
      const writer = db.bulkWriter();
      const writes = userIds.map(userId => {
        const id = `${userId}_${onceKey}`;
        return writer
          .create(docOf(db, 'notifications', id), {...message, id, userId})
          .catch(unlessAlreadySent);
      });
      await Promise.all([writer.close(), ...writes]);
    },
  };
}
