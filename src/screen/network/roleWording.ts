import type {Role} from '../../domain/account/user';

export const ROLE_WORDING: Record<Role, {label: string; caption: string}> = {
  member: {
    label: 'Member',
    caption: 'Books and trains, with no console.',
  },
  staff: {
    label: 'Staff',
    caption: "Runs one club's timetable, desk and news.",
  },
  coach: {
    label: 'Coach',
    caption: 'Staff who also teach and do assessments.',
  },
  admin: {
    label: 'Admin',
    caption: 'Runs every club, and sets roles and deals.',
  },
};
