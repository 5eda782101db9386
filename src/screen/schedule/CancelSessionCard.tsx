import {Button, Card, InlineError, Text, useConfirm} from '../../components';
import type {Session} from '../../domain/booking/session';
import {dayAndClockAt} from '../../domain/time';
import {useCall} from '../../hooks/data/useCall';
import {useOnline} from '../../hooks/data/useOnline';
import type {ScopeOption} from '../../utils/scopeWording';

interface CancelSessionCardProps {
  session: Session;
  reach: ScopeOption;
  timeZone: string;
}

const CancelSessionCard = ({
  session,
  reach: {scope, cancelLabel, cancelQuestion},
  timeZone,
}: CancelSessionCardProps) => {
  const confirm = useConfirm();
  const online = useOnline();
  const cancelling = useCall('cancelSessions');
  const isOne = scope === 'one';
  const when = dayAndClockAt(session.startsAt, timeZone);

  const cancel = () => cancelling.mutate({sessionId: session.id, scope});

  const askFirst = async () => {
    const sure = await confirm({
      title: cancelQuestion,
      message: `${session.className}, ${isOne ? 'on' : 'from'} ${when}. Every booking is cancelled and its member is told. This cannot be undone.`,
      confirmLabel: 'Yes, cancel',
      cancelLabel: isOne ? 'Keep it' : 'Keep them',
      destructive: true,
    });
    if (sure) {
      cancel();
    }
  };

  return (
    <Card>
      <Text variant="caption" tone="muted">
        Members who are booked or waiting are told of a new time, room or coach,
        and of a cancellation.
      </Text>
      <InlineError error={cancelling.error} onRetry={cancel} />
      <Button
        label={cancelLabel}
        look="destructive"
        pending={cancelling.isPending}
        disabled={!online}
        onPress={askFirst}
      />
    </Card>
  );
};

export default CancelSessionCard;
