import type {AssessmentResult} from '../../domain/assessments/assessment';
import {formatInstant} from '../../domain/time';
import {useClub} from '../../hooks/clubs/useClubs';
import FactPairs from '../content/FactPairs';

function measured(value: number | null, suffix: string): string {
  return value === null ? 'Not measured' : `${value}${suffix}`;
}

interface ResultFactsProps {
  result: AssessmentResult;
}

/** Goes directly inside a Card. */
const ResultFacts = ({result}: ResultFactsProps) => {
  const {timeZone} = useClub(result.clubId);
  const date = formatInstant(result.assessedAt, timeZone, 'D MMM YYYY');
  return (
    <FactPairs
      pairs={[
        [
          {label: 'Date', value: date},
          {label: 'Weight', value: measured(result.weightKg, ' kg')},
        ],
        [
          {
            label: 'Resting heart rate',
            value: measured(result.restingHr, ' bpm'),
          },
          {label: 'Body fat', value: measured(result.bodyFatPct, '%')},
        ],
      ]}
    />
  );
};

export default ResultFacts;
