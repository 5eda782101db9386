import {ScrollFrame} from '../../components';

const ManageNewsScreen = () => (
  <ScrollFrame title="ManageNews">{null}</ScrollFrame>
);

export default ManageNewsScreen;
