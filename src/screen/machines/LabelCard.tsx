import {Card, InlineError, QrCode, Row} from '../../components';
import type {Machine} from '../../domain/machines/machine';
import {useClub} from '../../hooks/clubs/useClubs';
import {useShareLabels} from './useShareLabels';

interface LabelCardProps {
  machine: Machine;
}

const LabelCard = ({machine}: LabelCardProps) => {
  const sharing = useShareLabels(useClub(machine.clubId), [machine]);
  return (
    <Card
      title="QR label"
      action={{
        label: 'Share label',
        onPress: sharing.mutate,
        disabled: sharing.isPending,
      }}>
      <Row
        leading={
          <QrCode
            text={machine.qrCode}
            label={`QR code of ${machine.name}`}
            width={96}
          />
        }
        title={machine.qrCode}
        caption="Print it and stick it on the machine. Edits never change the code."
      />
      <InlineError error={sharing.error} onRetry={sharing.mutate} />
    </Card>
  );
};

export default LabelCard;
