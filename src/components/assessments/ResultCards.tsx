import type {AssessmentResult} from '../../domain/assessments/assessment';
import Tag from '../basics/Tag';
import Text from '../basics/Text';
import Card from '../content/Card';
import Row from '../content/Row';
import Rows from '../content/Rows';
import ResultFacts from './ResultFacts';

interface ResultCardsProps {
  result: AssessmentResult;
}

/** A whole result, as both the member and the coach read it. */
const ResultCards = ({result}: ResultCardsProps) => {
  const scores = result.scores.map((score, index) => ({
    ...score,
    id: String(index),
  }));
  return (
    <>
      <Card title="Measurements">
        <ResultFacts result={result} />
      </Card>
      {scores.length > 0 && (
        <Card title="Test scores">
          <Rows
            items={scores}
            renderItem={({name, value, unit}) => (
              <Row
                title={name}
                status={
                  <Tag label={`${value} ${unit}`.trim()} tone="primary" />
                }
              />
            )}
          />
        </Card>
      )}
      {result.coachNotes !== '' && (
        <Card title="Coach's notes">
          <Text tone="muted" selectable>
            {result.coachNotes}
          </Text>
        </Card>
      )}
    </>
  );
};

export default ResultCards;
