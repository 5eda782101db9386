import type {CallName} from '../../src/domain/callables';
import {adminCalls} from './admin';
import {coachCalls} from './coach';
import {deskCalls} from './desk';
import {managerCalls} from './manager';
import {memberCalls} from './member';
import type {SampleCall} from './sampleCall';

/** A valid request to every callable. On the seed, in this order, all succeed. */
export const sampleCalls: {[Name in CallName]: SampleCall<Name>} = {
  ...memberCalls,
  ...deskCalls,
  ...managerCalls,
  ...coachCalls,
  ...adminCalls,
  deleteAccount: {by: 'member', input: undefined},
};
