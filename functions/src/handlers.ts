import type {CallName} from '../../src/domain/callables';
import {createProfile} from './account/createProfile';
import {bookingHandlers} from './booking/handlers';
import type {Handler} from './core/handler';

/** The type makes sure that every call of the contract has its handler. */
export const handlers: {[Name in CallName]: Handler<Name>} = {
  createProfile,
  ...bookingHandlers,
};
