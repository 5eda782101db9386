import type {ReactNode} from 'react';
import {useSaveHomeMachines} from '../hooks/machines/useSaveHomeMachines';
import {usePush} from '../hooks/notifications/usePush';

interface BackgroundWorkProps {
  children: ReactNode;
}

/** What goes on for a signed-in member, whichever screen is in view. */
const BackgroundWork = ({children}: BackgroundWorkProps) => {
  usePush();
  useSaveHomeMachines();
  return children;
};

export default BackgroundWork;
