import {Row, Tag} from '../../components';
import type {Referral} from '../../domain/referrals/referral';
import {FORMER_MEMBER} from '../../utils/formerMember';
import {signedUpOn} from './wording';

const TAGS = {
  pending: {label: 'Waiting to join', tone: 'warning'},
  confirmed: {label: 'Joined', tone: 'success'},
  rewarded: {label: 'Rewarded', tone: 'success'},
  rejected: {label: 'No reward'},
} as const;

interface FriendRowProps {
  referral: Referral;
  timeZone: string;
}

const FriendRow = ({referral, timeZone}: FriendRowProps) => (
  <Row
    title={referral.refereeName ?? FORMER_MEMBER}
    caption={signedUpOn(referral, timeZone)}
    status={<Tag {...TAGS[referral.state]} />}
  />
);

export default FriendRow;
