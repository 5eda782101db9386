import {ScrollFrame} from '../../components';

const DealsScreen = () => <ScrollFrame title="Deals">{null}</ScrollFrame>;

export default DealsScreen;
