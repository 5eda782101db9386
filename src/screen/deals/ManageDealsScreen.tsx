import {ScrollFrame} from '../../components';

const ManageDealsScreen = () => (
  <ScrollFrame title="ManageDeals">{null}</ScrollFrame>
);

export default ManageDealsScreen;
