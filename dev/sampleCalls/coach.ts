import {people} from '../seed/people';
import {inDays, type SomeCalls} from './sampleCall';

const by = 'coach';
const newSlot = {slotId: 'mornings-1'};
const yesterdaysSlot = {slotId: `${people.coach.id}-${inDays(-1)}-1`};

export const coachCalls = {
  publishSlots: {
    by,
    input: {
      runId: 'mornings',
      date: inDays(20),
      time: '08:00',
      durationMin: 30,
      breakMin: 10,
      count: 6,
    },
  },
  cancelSlot: {by, input: newSlot},
  reopenSlot: {by, input: newSlot},
  markSlotMissed: {by, input: yesterdaysSlot},
  saveAssessmentResult: {
    by,
    input: {
      ...yesterdaysSlot,
      weightKg: 82.5,
      bodyFatPct: 21,
      restingHr: 64,
      scores: [{name: 'Plank', value: 95, unit: 's'}],
      coachNotes: 'Strong core.',
    },
  },
} satisfies SomeCalls;
