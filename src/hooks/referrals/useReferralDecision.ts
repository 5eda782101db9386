import {useMutation} from '@tanstack/react-query';
import {showSuccess, useConfirm, type Question} from '../../components';
import {useBackend} from '../../core/dependencies';
import type {PendingReferral} from '../../domain/referrals/calls';
import type {Decision} from '../../domain/referrals/decision';
import {call} from '../../services/firebase/call';

const CALLS = {
  confirmed: 'confirmReferral',
  rejected: 'rejectReferral',
} as const;

function confirmQuestion({
  friend,
  referrerName,
  rewardPct,
}: PendingReferral): Question {
  return {
    title: `Has ${friend?.name ?? 'this friend'} joined the club?`,
    message: referrerName
      ? `${referrerName} will get a ${rewardPct}% discount. This cannot be undone.`
      : 'The member who invited them has deleted their account, so nobody gets a discount.',
    confirmLabel: 'Yes, confirm',
    cancelLabel: 'Not yet',
  };
}

const REJECT_QUESTION: Question = {
  title: 'Reject this referral?',
  message: 'It will earn no discount, even if the friend joins later.',
  confirmLabel: 'Yes, reject',
  cancelLabel: 'Keep it waiting',
  destructive: true,
};

export function useReferralDecision(
  referral: PendingReferral,
  onDecided: () => void,
) {
  const backend = useBackend();
  const confirm = useConfirm();
  const {mutate, variables, isPending, isSuccess, error} = useMutation({
    mutationFn: (decision: Decision) =>
      call(backend, CALLS[decision], {referralId: referral.id}),
    onSuccess: (_, decision) => {
      showSuccess(`Referral ${decision}`);
      onDecided();
    },
  });

  const decide = async (decision: Decision) => {
    const question =
      decision === 'confirmed' ? confirmQuestion(referral) : REJECT_QUESTION;
    if (await confirm(question)) {
      mutate(decision);
    }
  };

  return {
    decide,
    retry: variables && (() => mutate(variables)),
    beingSent: isPending ? variables : null,
    isDecided: isSuccess,
    error,
  };
}
