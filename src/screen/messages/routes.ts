import InboxMessageScreen from './InboxMessageScreen';
import InboxScreen from './InboxScreen';
import NewMessageScreen from './NewMessageScreen';

export const messageScreens = {NewMessage: NewMessageScreen};

export const messageStaffScreens = {
  Inbox: InboxScreen,
  InboxMessage: InboxMessageScreen,
};
