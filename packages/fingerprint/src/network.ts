export interface HiddenUnit {
  weights: number[];
  bias: number;
  outputWeight: number;
}

/** A network with one hidden ReLU layer that rates a peak, or a sound for the music gate, from its features. */
export interface Network {
  units: HiddenUnit[];
  bias: number;
}

export function computeActivation({ weights, bias }: HiddenUnit, features: number[]): number {
  let sum = bias;
  for (let index = 0, count = features.length; index < count; index++)
    sum += weights[index] * features[index];
  return sum > 0 ? sum : 0;
}

/** Returns the log-odds of the label that the network was fitted on. */
export function computeLogOdds({ units, bias }: Network, features: number[]): number {
  let logOdds = bias;
  for (let index = 0; index < units.length; index++) {
    logOdds += units[index].outputWeight * computeActivation(units[index], features);
  }
  return logOdds;
}
