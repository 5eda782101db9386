export type ReferralCalls = object;
