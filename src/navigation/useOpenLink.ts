import {useNavigation} from '@react-navigation/native';
import type {NotificationLink} from '../domain/push/notification';
import {useIsCoach} from './conditions';
import {useOpenSection} from './useOpenSection';
import {useOpenSession} from './useOpenSession';

/** Opens what a notification is about. */
export function useOpenLink(): (link: NotificationLink | null) => void {
  const navigation = useNavigation();
  const openSection = useOpenSection();
  const openSession = useOpenSession();
  const isCoach = useIsCoach();

  return link => {
    switch (link?.to) {
      case 'session':
        return openSession(link.id);
      case 'newsItem':
        return navigation.navigate('NewsItem', {newsItemId: link.id});
      case 'messages':
        return openSection('Messages');
      case 'referral':
        return openSection('Referral');
      case 'assessments':
        return openSection('Assessments');
      case 'coachConsole':
        // A former coach keeps their notifications, but not the console.
        return openSection(isCoach ? 'CoachConsole' : 'Notifications');
      default:
        return openSection('Notifications');
    }
  };
}
