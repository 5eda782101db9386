import {bookAssessment, cancelAssessment} from './bookAndCancel';
import {cancelSlot} from './cancelSlot';
import {publishSlots, reopenSlot} from './offerSlots';
import {markSlotMissed, saveAssessmentResult} from './recordOutcome';

export const assessmentHandlers = {
  bookAssessment,
  cancelAssessment,
  publishSlots,
  cancelSlot,
  reopenSlot,
  markSlotMissed,
  saveAssessmentResult,
};
