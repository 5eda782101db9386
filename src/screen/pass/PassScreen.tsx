import {ScrollFrame} from '../../components';

const PassScreen = () => <ScrollFrame title="Pass">{null}</ScrollFrame>;

export default PassScreen;
