import {ScrollFrame} from '../../components';

const MessagesScreen = () => <ScrollFrame title="Messages">{null}</ScrollFrame>;

export default MessagesScreen;
