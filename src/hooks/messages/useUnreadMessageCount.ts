export function useUnreadMessageCount(_clubId: string): number {
  return 0;
}
