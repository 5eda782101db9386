export function useLastLift(
  _machineId: string,
): {doneAt: number; summary: string} | null {
  return null;
}
