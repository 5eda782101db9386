import ClassEditorScreen from './ClassEditorScreen';
import ClassesScreen from './ClassesScreen';
import NewSessionScreen from './NewSessionScreen';
import SessionEditorScreen from './SessionEditorScreen';
import SessionsScreen from './SessionsScreen';

export const scheduleScreens = {
  Sessions: SessionsScreen,
  NewSession: NewSessionScreen,
  SessionEditor: SessionEditorScreen,
  Classes: ClassesScreen,
  ClassEditor: ClassEditorScreen,
};
