import type {ReactNode} from 'react';
import {usePush} from '../hooks/notifications/usePush';

interface BackgroundWorkProps {
  children: ReactNode;
}

/** What goes on for a signed-in member, whichever screen is in view. */
const BackgroundWork = ({children}: BackgroundWorkProps) => {
  usePush();
  return children;
};

export default BackgroundWork;
