import type {AssessmentResult} from './assessment';

export interface WeighIn extends AssessmentResult {
  /** Since the result before it. Null for the oldest. */
  changeKg: number | null;
}

export function weightHistory(newestFirst: AssessmentResult[]): WeighIn[] {
  return newestFirst.map((result, index) => {
    const previous = newestFirst[index + 1];
    return {
      ...result,
      changeKg: previous
        ? Number((result.weightKg - previous.weightKg).toFixed(2))
        : null,
    };
  });
}
