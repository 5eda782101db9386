import {FactPairs, HeroCard} from '../../components';
import {BUSY_FILL_RATE, QUIET_FILL_RATE} from '../../domain/insights/advice';
import {percentOf} from '../../domain/insights/figures';
import type {Insights} from '../../domain/insights/insights';
import AdviceCard from './AdviceCard';

interface SummaryProps {
  insights: Insights;
}

const Summary = ({insights: {total, toAdd, toDrop}}: SummaryProps) => (
  <>
    <HeroCard
      ring={{
        figure: `${total.fillRate}%`,
        caption: 'filled',
        progress: total.fillRate / 100,
      }}
      left={{
        figure: String(total.sessions),
        caption: 'Sessions in\nfour weeks',
      }}
      right={{
        figure: String(total.leftWaiting),
        caption: 'People left\nwaiting',
      }}>
      <FactPairs
        pairs={[
          [
            {label: 'Bookings', value: String(total.bookings)},
            {
              label: 'No-shows',
              value: `${total.noShows} (${percentOf(total.noShows, total.bookings)}%)`,
            },
          ],
          [
            {label: 'Empty spots', value: String(total.spots - total.bookings)},
            {label: 'Cancelled late', value: String(total.lateCancellations)},
          ],
        ]}
      />
    </HeroCard>
    <AdviceCard
      title="What to add"
      advice={`At least ${BUSY_FILL_RATE}% full, and people miss out. Add a session or more spots.`}
      otherwise="No class regularly leaves people waiting."
      slots={toAdd}
      tone="success"
      reasonFor={slot => `${slot.leftWaiting} waited`}
    />
    <AdviceCard
      title="What to drop"
      advice={`Under ${QUIET_FILL_RATE}% full. Drop these, or try another time.`}
      otherwise={`Every regular session is at least ${QUIET_FILL_RATE}% full.`}
      slots={toDrop}
      tone="warning"
      reasonFor={slot => `${slot.fillRate}% full`}
    />
  </>
);

export default Summary;
