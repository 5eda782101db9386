export function useSaveHomeMachines(): void {}
