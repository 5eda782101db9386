import {ScrollFrame} from '../../components';

const ManageMachinesScreen = () => (
  <ScrollFrame title="ManageMachines">{null}</ScrollFrame>
);

export default ManageMachinesScreen;
