import type {NotificationLink} from '../domain/push/notification';
import {useOpenSection} from './useOpenSection';
import {useOpenSession} from './useOpenSession';

/** Opens what a notification is about. */
export function useOpenLink(): (link: NotificationLink | null) => void {
  const openSection = useOpenSection();
  const openSession = useOpenSession();

  return link => {
    switch (link?.to) {
      case 'session':
        return openSession(link.id);
      default:
        return openSection('Notifications');
    }
  };
}
