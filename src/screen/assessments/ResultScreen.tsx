import type {StaticScreenProps} from '@react-navigation/native';
import {Loaded, PendingFrame, ResultCards, ScrollFrame} from '../../components';
import {useResult} from '../../hooks/assessments/useResults';

const ResultScreen = ({route}: StaticScreenProps<{resultId: string}>) => {
  const source = useResult(route.params.resultId);
  const result = source.data;

  if (!result) {
    return <PendingFrame title="Your result" source={source} />;
  }
  return (
    <ScrollFrame title="Your result" onRefresh={source.refetch}>
      <Loaded source={source}>{() => <ResultCards result={result} />}</Loaded>
    </ScrollFrame>
  );
};

export default ResultScreen;
