export type DealCalls = object;
