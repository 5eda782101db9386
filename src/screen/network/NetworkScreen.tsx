import {ScrollFrame} from '../../components';

const NetworkScreen = () => <ScrollFrame title="Network">{null}</ScrollFrame>;

export default NetworkScreen;
