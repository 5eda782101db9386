import {ScrollFrame} from '../../components';

const ProfileScreen = () => <ScrollFrame title="Profile">{null}</ScrollFrame>;

export default ProfileScreen;
