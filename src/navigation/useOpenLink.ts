import {useNavigation} from '@react-navigation/native';
import type {NotificationLink} from '../domain/push/notification';
import {useOpenSection} from './useOpenSection';
import {useOpenSession} from './useOpenSession';

/** Opens what a notification is about. */
export function useOpenLink(): (link: NotificationLink | null) => void {
  const navigation = useNavigation();
  const openSection = useOpenSection();
  const openSession = useOpenSession();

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
      default:
        return openSection('Notifications');
    }
  };
}
