export function usePendingReferralCount(_clubId: string): number {
  return 0;
}
