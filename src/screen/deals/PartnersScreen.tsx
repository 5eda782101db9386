import {ScrollFrame} from '../../components';

const PartnersScreen = () => <ScrollFrame title="Partners">{null}</ScrollFrame>;

export default PartnersScreen;
