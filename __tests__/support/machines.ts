import {
  readCatalogue,
  storeMachine,
} from '../../functions/src/machines/storeMachine';
import {newId} from '../../src/domain/ids';
import {machineCode} from '../../src/domain/machines/machineCode';
import {givenHomeClub} from './clubs';
import {server} from './server';

export const LEG_PRESS = {
  name: 'Leg press',
  category: 'strength',
  videoUrl: 'https://videos.spotwell.test/leg-press.mp4',
  tips: ['Set the seat.', 'Push through your heels.'],
  safety: 'Never lock your knees.',
};

/** Riverside's leg press, with the club's next number, unless told otherwise. */
export async function givenMachine({club, number, ...details} = {}) {
  const {id: clubId, shortCode} = club ?? (await givenHomeClub());
  return server.db.runTransaction(async transaction => {
    const catalogue = await readCatalogue(server.db, transaction, clubId);
    const lastNumber = number ?? catalogue.lastNumber + 1;
    const code = machineCode(shortCode, lastNumber);
    return storeMachine(
      server.db,
      transaction,
      {...catalogue, lastNumber},
      {
        ...LEG_PRESS,
        id: code,
        qrCode: code,
        clubId,
        retired: false,
        requestId: newId(),
        ...details,
      },
    );
  });
}
