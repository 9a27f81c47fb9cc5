import type { Evidence } from './evidence.ts';

/** The inputs of the model: the evidence, with its sums on a logarithmic scale, and the kind of reference. */
export type AcceptanceFeatures = Record<keyof Evidence | 'isEnrolled', number>;

/** A logistic regression for whether a query was taken from a recording. */
export interface AcceptanceModel {
  intercept: number;
  coefficients: AcceptanceFeatures;
}

/** `isEnrolled`: the reference passed through a room too, so a true match pairs fewer of its peaks. */
export function computeAcceptanceFeatures(
  evidence: Evidence,
  isEnrolled: boolean,
): AcceptanceFeatures {
  // The offsets keep a value near 0 from dominating.
  return {
    spread: Math.log(evidence.spread + 0.3),
    chanceWeight: Math.log(evidence.chanceWeight + 0.3),
    timingShare: evidence.timingShare,
    unexplainedTuning: evidence.unexplainedTuning,
    isEnrolled: Number(isEnrolled),
  };
}

export function computeMatchLogOdds(
  { intercept, coefficients }: AcceptanceModel,
  features: AcceptanceFeatures,
): number {
  const names = Object.keys(coefficients) as (keyof AcceptanceFeatures)[];
  return names.reduce((sum, name) => sum + coefficients[name] * features[name], intercept);
}
