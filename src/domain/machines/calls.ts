export type MachineCalls = object;
