import {ScrollFrame} from '../../components';

const MembersScreen = () => <ScrollFrame title="Members">{null}</ScrollFrame>;

export default MembersScreen;
