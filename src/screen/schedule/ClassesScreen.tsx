import {ScrollFrame} from '../../components';

const ClassesScreen = () => <ScrollFrame title="Classes">{null}</ScrollFrame>;

export default ClassesScreen;
