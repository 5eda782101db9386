import OpenSlotsScreen from './OpenSlotsScreen';
import ResultScreen from './ResultScreen';

export const assessmentScreens = {
  OpenSlots: OpenSlotsScreen,
  AssessmentResult: ResultScreen,
};
