import {ScrollFrame} from '../../components';

const AssessmentsScreen = () => (
  <ScrollFrame title="Assessments">{null}</ScrollFrame>
);

export default AssessmentsScreen;
