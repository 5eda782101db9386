import {Card, TextField} from '../../components';

const ReferralCodeCard = () => (
  <Card title="Invited by a friend?">
    <TextField
      name="referralCode"
      label="Referral code"
      hint="Optional. It earns your friend a discount."
      autoCapitalize="characters"
      autoCorrect={false}
    />
  </Card>
);

export default ReferralCodeCard;
