import type {IconName} from '../components';

/** How each of the drawer's screens is listed. */
export const SECTIONS = {
  Home: {label: 'Home', icon: 'home-outline'},
  StaffConsole: {label: 'Staff console', icon: 'view-grid-outline'},
  CoachConsole: {label: 'Coach console', icon: 'whistle-outline'},
  Network: {label: 'Network admin', icon: 'domain'},
  Timetable: {label: 'Timetable', icon: 'calendar-month-outline'},
  Bookings: {label: 'My bookings', icon: 'calendar-check-outline'},
  Workouts: {label: 'Workouts', icon: 'dumbbell'},
  Assessments: {label: 'Assessments', icon: 'heart-pulse'},
  News: {label: 'News', icon: 'bullhorn-outline'},
  Deals: {label: 'Deals', icon: 'tag-outline'},
  Referral: {label: 'Refer a friend', icon: 'account-heart-outline'},
  Messages: {label: 'Contact a club', icon: 'email-outline'},
  Notifications: {label: 'Notifications', icon: 'bell-outline'},
  Profile: {label: 'Profile', icon: 'account-outline'},
} satisfies Record<string, {label: string; icon: IconName}>;

export type Section = keyof typeof SECTIONS;

export function isSection(name: string): name is Section {
  return name in SECTIONS;
}
