import {useNavigation} from '@react-navigation/native';
import {
  Button,
  Card,
  InlineError,
  ListFrame,
  ResultFacts,
} from '../../components';
import {useHeldSlot} from '../../hooks/assessments/useMemberSlots';
import {useOwnResults} from '../../hooks/assessments/useResults';
import HeldSlotCard from './HeldSlotCard';
import WeighInRow from './WeighInRow';
import WeightTrendCard from './WeightTrendCard';

const AssessmentsScreen = () => {
  const {navigate} = useNavigation();
  const held = useHeldSlot();
  const results = useOwnResults();
  const latest = results.data?.[0];
  const openResult = (resultId: string) =>
    navigate('AssessmentResult', {resultId});

  return (
    <ListFrame
      title="Assessments"
      offlineNote="Reconnect to book or cancel."
      above={
        <>
          <InlineError error={held.error} onRetry={held.refetch} />
          {held.data && <HeldSlotCard key={held.data.id} slot={held.data} />}
          {latest && (
            <Card
              title="Latest result"
              action={{
                label: 'Details',
                spokenLabel: 'Details of the latest result',
                onPress: () => openResult(latest.id),
              }}>
              <ResultFacts result={latest} />
            </Card>
          )}
          <WeightTrendCard results={results.data ?? []} />
        </>
      }
      heading={latest ? 'Weight over time' : 'Your results'}
      source={results}
      empty={{
        icon: 'heart-pulse',
        title: 'No results yet',
        hint: held.data
          ? 'They will show up here after your assessment.'
          : 'Book an assessment, and a coach will measure where you stand.',
      }}
      renderItem={weighIn => (
        <WeighInRow weighIn={weighIn} onOpen={openResult} />
      )}
      footer={
        <Button
          label={held.data ? 'See open slots' : 'Book an assessment'}
          look={held.data ? 'outlined' : 'filled'}
          onPress={() => navigate('OpenSlots')}
        />
      }
    />
  );
};

export default AssessmentsScreen;
