import {ScrollFrame} from '../../components';

const ReferralScreen = () => <ScrollFrame title="Referral">{null}</ScrollFrame>;

export default ReferralScreen;
