import {cancelSessions, editSessions} from './changeSessions';
import {removeClassType, restoreClassType, saveClassType} from './classTypes';
import {listCoaches} from './coaches';
import {createSessions} from './createSessions';

export const scheduleHandlers = {
  saveClassType,
  removeClassType,
  restoreClassType,
  listCoaches,
  createSessions,
  editSessions,
  cancelSessions,
};
