import {ScrollFrame} from '../../components';

const SessionsScreen = () => <ScrollFrame title="Sessions">{null}</ScrollFrame>;

export default SessionsScreen;
