import {useNavigation} from '@react-navigation/native';
import type {Section} from './sections';

/** Goes to one of the drawer's screens from anywhere, closing stacked ones. */
export function useOpenSection(): (section: Section) => void {
  const navigation = useNavigation();
  return section => navigation.navigate('Menu', {screen: section}, {pop: true});
}
