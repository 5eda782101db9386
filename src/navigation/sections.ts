import type {IconName} from '../components';

/** How each of the drawer's screens is listed. */
export const SECTIONS = {
  Home: {label: 'Home', icon: 'home-outline'},
  Timetable: {label: 'Timetable', icon: 'calendar-month-outline'},
  Bookings: {label: 'My bookings', icon: 'calendar-check-outline'},
  Notifications: {label: 'Notifications', icon: 'bell-outline'},
} satisfies Record<string, {label: string; icon: IconName}>;

export type Section = keyof typeof SECTIONS;

export function isSection(name: string): name is Section {
  return name in SECTIONS;
}
