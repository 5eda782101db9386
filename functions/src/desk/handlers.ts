import {addWalkIn, checkIn, checkInAll, undoCheckIn} from './attendance';
import {bookForMember, cancelForMember} from './bookAndCancel';
import {findPeople} from './findPeople';
import {scanPass} from './scanPass';

export const deskHandlers = {
  findPeople,
  bookForMember,
  cancelForMember,
  checkIn,
  undoCheckIn,
  checkInAll,
  addWalkIn,
  scanPass,
};
