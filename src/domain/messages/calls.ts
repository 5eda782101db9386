export type MessageCalls = object;
