import {ScrollFrame} from '../../components';

const InsightsScreen = () => <ScrollFrame title="Insights">{null}</ScrollFrame>;

export default InsightsScreen;
