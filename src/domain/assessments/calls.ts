export type AssessmentCalls = object;
