import {useState} from 'react';
import {
  Button,
  Card,
  InlineError,
  showSuccess,
  Text,
  useConfirm,
} from '../../components';
import type {Machine} from '../../domain/machines/machine';
import {useCall} from '../../hooks/data/useCall';
import {useOnline} from '../../hooks/data/useOnline';

interface RetirementCardProps {
  machine: Machine;
}

const RetirementCard = ({machine}: RetirementCardProps) => {
  const confirm = useConfirm();
  const online = useOnline();
  const change = useCall('setMachineRetired');
  const [isRetired, setIsRetired] = useState(machine.retired);

  const send = (retired: boolean) =>
    change.mutate(
      {machineId: machine.id, retired},
      {
        onSuccess: () => {
          setIsRetired(retired);
          showSuccess(retired ? 'Machine retired' : 'Machine back in use');
        },
      },
    );

  const retire = async () => {
    const sure = await confirm({
      title: `Retire ${machine.name}?`,
      message:
        'Members who scan it will read that it is no longer in use. You can bring it back later.',
      confirmLabel: 'Yes, retire',
      cancelLabel: 'Keep in use',
      destructive: true,
    });
    if (sure) {
      send(true);
    }
  };

  return (
    <Card title={isRetired ? 'This machine is retired' : 'Leaving the floor?'}>
      <Text tone="muted">
        A retired machine keeps its code, so its label works again if it comes
        back.
      </Text>
      <InlineError error={change.error} />
      <Button
        label={isRetired ? 'Bring back' : 'Retire machine'}
        look={isRetired ? 'outlined' : 'destructive'}
        pending={change.isPending}
        disabled={!online}
        onPress={isRetired ? () => send(false) : retire}
      />
    </Card>
  );
};

export default RetirementCard;
