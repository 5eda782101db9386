export function useWorkoutCount(_monthStart: number): number | undefined {
  return undefined;
}
