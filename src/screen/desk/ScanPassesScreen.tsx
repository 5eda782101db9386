import type {StaticScreenProps} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {
  Card,
  EmptyState,
  InlineError,
  PendingFrame,
  QrScanner,
  Rows,
  ScrollFrame,
  Text,
} from '../../components';
import {useSession} from '../../hooks/booking/useSession';
import {usePassScans, type PassScan} from '../../hooks/desk/usePassScans';
import {checkedInText} from '../../utils/deskWording';
import {space} from '../../utils/spacing';
import ScannedMember from './ScannedMember';

const ScanPassesScreen = ({route}: StaticScreenProps<{sessionId: string}>) => {
  const {sessionId} = route.params;
  const session = useSession(sessionId);
  const {scans, scan} = usePassScans(sessionId);

  if (!session.data) {
    return <PendingFrame title="Scan passes" source={session} />;
  }

  const renderScan = ({code, result, error}: PassScan) => (
    <View style={styles.scan}>
      {!result && !error && (
        <ActivityIndicator aria-label="Checking the pass" />
      )}
      {result && <ScannedMember sessionId={sessionId} result={result} />}
      <InlineError error={error} onRetry={() => scan(code)} />
    </View>
  );

  return (
    <ScrollFrame
      title="Scan passes"
      offlineNote="Reconnect to check people in.">
      <QrScanner onCode={scan} />
      <Card title={checkedInText(session.data)}>
        <Text tone="muted" numberOfLines={1} style={styles.className}>
          {session.data.className}
        </Text>
        {scans.length === 0 ? (
          <EmptyState
            icon="card-account-details-outline"
            title="Ready for the first pass"
            hint="Scan one after another. Each name shows here."
          />
        ) : (
          <Rows items={scans} renderItem={renderScan} />
        )}
      </Card>
    </ScrollFrame>
  );
};

export default ScanPassesScreen;

const styles = StyleSheet.create({
  className: {marginTop: -space.md},
  // As high as a name with its outcome, so the list holds still when one comes.
  scan: {
    minHeight: 70,
    justifyContent: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
});
