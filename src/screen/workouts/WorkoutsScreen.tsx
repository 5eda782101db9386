import {ScrollFrame} from '../../components';

const WorkoutsScreen = () => <ScrollFrame title="Workouts">{null}</ScrollFrame>;

export default WorkoutsScreen;
