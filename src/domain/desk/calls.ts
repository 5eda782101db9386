export type DeskCalls = object;
