export const PASSWORD = 'spotwell-dev';

export const logins = {
  member: {email: 'member@spotwell.test', label: 'Member'},
  friend: {email: 'friend@spotwell.test', label: 'Second member'},
  staff: {email: 'staff@spotwell.test', label: 'Staff at Riverside'},
  coach: {email: 'coach@spotwell.test', label: 'Coach at Riverside'},
  admin: {email: 'admin@spotwell.test', label: 'Network admin'},
};
