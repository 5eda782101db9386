import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {CopyableCode, Row, Tag, Text, TextButton} from '../../components';
import {useMembership} from '../../core/account';
import type {Deal} from '../../domain/deals/deal';
import {daysBetween, type CalendarDate} from '../../domain/time';
import {dealClubs, dealEnding} from '../../utils/dealWording';
import {joinFacts} from '../../utils/joinFacts';
import {space} from '../../utils/spacing';
import PartnerMark from './PartnerMark';

const ENDING_SOON_DAYS = 3;

interface DealOfferProps {
  deal: Deal;
  today: CalendarDate;
}

const DealOffer = ({deal, today}: DealOfferProps) => {
  const {clubs} = useMembership();
  const [revealed, setRevealed] = useState(false);
  const endsSoon = daysBetween(today, deal.endsAt) <= ENDING_SOON_DAYS;
  const toggleLabel = revealed ? 'Hide code' : 'Reveal code';

  return (
    <View style={styles.offer}>
      <Row
        leading={<PartnerMark name={deal.partnerName} />}
        title={deal.title}
        caption={joinFacts(
          deal.partnerName,
          deal.category,
          deal.clubIds.length > 0 && dealClubs(deal, clubs),
        )}
      />
      <Text tone="muted">{deal.terms}</Text>
      <View style={styles.foot}>
        <Tag
          label={dealEnding(deal.endsAt, today)}
          tone={endsSoon ? 'warning' : 'muted'}
        />
        <TextButton
          label={toggleLabel}
          spokenLabel={`${toggleLabel} for ${deal.title}`}
          onPress={() => setRevealed(!revealed)}
        />
      </View>
      {revealed && (
        <View style={styles.code}>
          <CopyableCode code={deal.promoCode} />
        </View>
      )}
    </View>
  );
};

export default DealOffer;

const styles = StyleSheet.create({
  offer: {paddingBottom: space.xs},
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: space.xs,
    marginRight: -space.sm,
  },
  code: {paddingBottom: space.md},
});
