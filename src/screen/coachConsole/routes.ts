import PublishSlotsScreen from './PublishSlotsScreen';
import ResultEditorScreen from './ResultEditorScreen';
import SlotScreen from './SlotScreen';

export const coachScreens = {
  PublishSlots: PublishSlotsScreen,
  Slot: SlotScreen,
  ResultEditor: ResultEditorScreen,
};
