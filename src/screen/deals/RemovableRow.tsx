import {useMutation} from '@tanstack/react-query';
import type {ComponentProps} from 'react';
import {
  IconButton,
  InlineError,
  Row,
  showSuccess,
  useConfirm,
} from '../../components';
import {useOnline} from '../../hooks/data/useOnline';

interface RemovableRowProps extends Omit<
  ComponentProps<typeof Row>,
  'action' | 'disabled'
> {
  /** What removing it does, for the question that comes first. */
  warning: string;
  removedMessage: string;
  onRemove(): Promise<unknown>;
}

const RemovableRow = ({
  warning,
  removedMessage,
  onRemove,
  ...row
}: RemovableRowProps) => {
  const confirm = useConfirm();
  const online = useOnline();
  const removal = useMutation({
    mutationFn: onRemove,
    onSuccess: () => showSuccess(removedMessage),
  });

  const askToRemove = async () => {
    const sure = await confirm({
      title: `Remove “${row.title}”?`,
      message: warning,
      confirmLabel: 'Yes, remove',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (sure) {
      removal.mutate();
    }
  };

  return (
    <>
      <Row
        {...row}
        disabled={removal.isPending}
        action={
          <IconButton
            icon="trash-can-outline"
            label={`Remove ${row.title}`}
            tone="muted"
            disabled={!online || removal.isPending}
            onPress={askToRemove}
          />
        }
      />
      <InlineError error={removal.error} onRetry={removal.mutate} />
    </>
  );
};

export default RemovableRow;
