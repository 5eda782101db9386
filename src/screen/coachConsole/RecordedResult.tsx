import {Card, Pending, ResultCards} from '../../components';
import {useResult} from '../../hooks/assessments/useResults';

interface RecordedResultProps {
  slotId: string;
}

const RecordedResult = ({slotId}: RecordedResultProps) => {
  const result = useResult(slotId);
  return result.data ? (
    <ResultCards result={result.data} />
  ) : (
    <Card title="Measurements">
      <Pending source={result} />
    </Card>
  );
};

export default RecordedResult;
