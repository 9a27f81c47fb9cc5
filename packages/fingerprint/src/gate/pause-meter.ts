import { convertMsToSteps } from './steps.ts';

export interface PauseMeter {
  /** Returns 0 to 1: the share of the last 3 s that was 10 dB or more below their mean power. */
  push(power: number): number;
}

const WINDOW_STEP_COUNT = convertMsToSteps(3000);
const PAUSE_POWER_RATIO = 0.1;

export function createPauseMeter(): PauseMeter {
  const powers: number[] = [];

  return {
    push(power: number): number {
      if (powers.push(power) > WINDOW_STEP_COUNT) powers.shift();
      let powerSum = 0;
      for (let index = 0; index < powers.length; index++) powerSum += powers[index];
      const maxPausePower = (PAUSE_POWER_RATIO * powerSum) / powers.length;
      let pauseCount = 0;
      for (let index = 0; index < powers.length; index++) {
        if (powers[index] < maxPausePower) pauseCount++;
      }
      return pauseCount / powers.length;
    },
  };
}
