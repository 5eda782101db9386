import InboxScreen from './InboxScreen';

export const messageScreens = {};

export const messageStaffScreens = {Inbox: InboxScreen};
