import {ScrollFrame} from '../../components';

const InboxScreen = () => <ScrollFrame title="Inbox">{null}</ScrollFrame>;

export default InboxScreen;
