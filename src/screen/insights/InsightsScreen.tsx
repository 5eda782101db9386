import {
  Card,
  ClubSelector,
  EmptyState,
  Loaded,
  Pending,
  ScrollFrame,
} from '../../components';
import {useStaffClub} from '../../hooks/clubs/useStaffClub';
import {useInsights} from '../../hooks/insights/useInsights';
import Report from './Report';

const InsightsScreen = () => {
  const staffClub = useStaffClub();
  const source = useInsights(staffClub.club);

  return (
    <ScrollFrame
      title="Insights"
      trailing={<ClubSelector {...staffClub} />}
      onRefresh={source.refetch}>
      {source.data ? (
        <Loaded source={source}>
          {insights =>
            insights.total.sessions > 0 ? (
              <Report insights={insights} />
            ) : (
              <Card>
                <EmptyState
                  icon="chart-bar"
                  title="No sessions in the last four weeks"
                  hint="Come back the day after your next session."
                />
              </Card>
            )
          }
        </Loaded>
      ) : (
        <Card>
          <Pending source={source} />
        </Card>
      )}
    </ScrollFrame>
  );
};

export default InsightsScreen;
