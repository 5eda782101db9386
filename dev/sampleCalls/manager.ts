import {CLASS_COLORS} from '../../src/domain/schedule/classType';
import {machineGuides} from '../seed/machineGuides';
import {nth} from '../seed/nth';
import {people} from '../seed/people';
import {clubId, inDays, type SomeCalls} from './sampleCall';

const by = 'staff';
const pilates = {classTypeId: 'pilates'};
const series = {sessionId: 'pilates-series-1', scope: 'andLater'} as const;
const machine = nth(machineGuides, 0);
const news = {
  id: 'new-floor',
  title: 'A new floor',
  body: 'Indoor shoes only, please.',
  sendPush: false,
};

export const managerCalls = {
  saveClassType: {
    by,
    input: {
      id: pilates.classTypeId,
      clubId,
      name: 'Mat Pilates',
      description: 'Floor work for a strong back.',
      durationMin: 45,
      color: nth(Object.values(CLASS_COLORS), 0),
    },
  },
  listCoaches: {by, input: {clubId}},
  createSessions: {
    by,
    input: {
      ...pilates,
      id: 'pilates-series',
      clubId,
      date: inDays(1),
      time: '16:00',
      weekdays: ['tue', 'thu'],
      until: inDays(26 * 7),
      room: 'Studio 3',
      coachId: people.coach.id,
      capacity: 14,
      allowClashes: false,
    },
  },
  editSessions: {by, input: {...series, time: '15:30', capacity: 16}},
  cancelSessions: {by, input: series},
  removeClassType: {by, input: pilates},
  restoreClassType: {by, input: pilates},
  addMachine: {by, input: {...machine, clubId, requestId: 'delivery-1'}},
  editMachine: {by, input: {...machine, machineId: 'M-LYO-1'}},
  setMachineRetired: {by, input: {machineId: 'M-LYO-1', retired: true}},
  publishNews: {by, input: {...news, clubId}},
  correctNews: {by, input: news},
  removeNews: {by, input: {id: news.id}},
} satisfies SomeCalls;
