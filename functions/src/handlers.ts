import type {CallName} from '../../src/domain/callables';
import {createProfile} from './account/createProfile';
import {deleteAccount} from './account/deleteAccount';
import {assessmentHandlers} from './assessments/handlers';
import {bookingHandlers} from './booking/handlers';
import type {Handler} from './core/handler';
import {dealHandlers} from './deals/handlers';
import {deskHandlers} from './desk/handlers';
import {machineHandlers} from './machines/handlers';
import {messageHandlers} from './messages/handlers';
import {networkHandlers} from './network/handlers';
import {newsHandlers} from './news/handlers';
import {referralHandlers} from './referrals/handlers';
import {scheduleHandlers} from './schedule/handlers';

/** The type makes sure that every call of the contract has its handler. */
export const handlers: {[Name in CallName]: Handler<Name>} = {
  createProfile,
  deleteAccount,
  ...bookingHandlers,
  ...assessmentHandlers,
  ...dealHandlers,
  ...deskHandlers,
  ...machineHandlers,
  ...messageHandlers,
  ...networkHandlers,
  ...newsHandlers,
  ...referralHandlers,
  ...scheduleHandlers,
};
