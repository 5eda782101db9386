import {ScrollFrame} from '../../components';

const ScanScreen = () => <ScrollFrame title="Scan">{null}</ScrollFrame>;

export default ScanScreen;
