import {StyleSheet, View} from 'react-native';
import {Button, InlineError, Row, SideBySide, Text} from '../../components';
import {useAccount} from '../../core/account';
import type {PendingReferral} from '../../domain/referrals/calls';
import {isPartOf, OWN_REFERRAL_MESSAGE} from '../../domain/referrals/decision';
import {useOnline} from '../../hooks/data/useOnline';
import {useReferralDecision} from '../../hooks/referrals/useReferralDecision';
import {FORMER_MEMBER} from '../../utils/formerMember';
import {joinFacts} from '../../utils/joinFacts';
import {space} from '../../utils/spacing';
import {signedUpOn} from './wording';

interface PendingReferralRowProps {
  referral: PendingReferral;
  timeZone: string;
  onDecided(): void;
}

const PendingReferralRow = ({
  referral,
  timeZone,
  onDecided,
}: PendingReferralRowProps) => {
  const {friend, referrerName} = referral;
  const {userId} = useAccount();
  const online = useOnline();
  const {decide, retry, beingSent, isDecided, error} = useReferralDecision(
    referral,
    onDecided,
  );
  const locked = !online || beingSent !== null || isDecided;

  return (
    <>
      <Row
        title={friend?.name ?? FORMER_MEMBER}
        body={friend?.email}
        caption={joinFacts(
          `Invited by ${referrerName ?? 'a former member'}`,
          signedUpOn(referral, timeZone),
        )}
      />
      <View style={styles.decision}>
        <InlineError error={error} onRetry={retry} />
        {isPartOf(referral, userId) ? (
          <Text variant="caption" tone="warning">
            {OWN_REFERRAL_MESSAGE}
          </Text>
        ) : (
          <SideBySide>
            <Button
              label="Reject"
              look="outlined"
              pending={beingSent === 'rejected'}
              disabled={locked}
              onPress={() => decide('rejected')}
            />
            {friend && (
              <Button
                label="Confirm"
                pending={beingSent === 'confirmed'}
                disabled={locked}
                onPress={() => decide('confirmed')}
              />
            )}
          </SideBySide>
        )}
      </View>
    </>
  );
};

export default PendingReferralRow;

const styles = StyleSheet.create({
  decision: {gap: space.sm, paddingBottom: space.lg},
});
