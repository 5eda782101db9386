export type NetworkCalls = object;
