import {ScrollFrame} from '../../components';

const PendingReferralsScreen = () => (
  <ScrollFrame title="PendingReferrals">{null}</ScrollFrame>
);

export default PendingReferralsScreen;
