import type {ReactNode} from 'react';
import {useSaveHomeMachines} from '../hooks/machines/useSaveHomeMachines';
import {usePush} from '../hooks/notifications/usePush';
import {useReminders} from '../hooks/reminders/useReminders';
import {useWorkoutSync} from '../hooks/workouts/useWorkoutSync';

interface BackgroundWorkProps {
  children: ReactNode;
}

/** What goes on for a signed-in member, whichever screen is in view. */
const BackgroundWork = ({children}: BackgroundWorkProps) => {
  usePush();
  useReminders();
  useSaveHomeMachines();
  useWorkoutSync();
  return children;
};

export default BackgroundWork;
