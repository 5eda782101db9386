import ClassesScreen from './ClassesScreen';
import SessionEditorScreen from './SessionEditorScreen';
import SessionsScreen from './SessionsScreen';

export const scheduleScreens = {
  Sessions: SessionsScreen,
  SessionEditor: SessionEditorScreen,
  Classes: ClassesScreen,
};
