import type { VisualStyle } from '@/features/settings/settings-schema';

import { FRACTAL_FLAMES } from './fractal-flames';
import { FRACTAL_FLIGHT } from './fractal-flight';
import { LIQUID_INK } from './liquid-ink';
import { PARTICLE_FIELD } from './particle-field';
import { SPECTRUM_RINGS } from './spectrum-rings';
import type { StyleProgram } from './style-program';
import { WAVEFORM_TUNNEL } from './waveform-tunnel';

export const STYLE_PROGRAMS: Record<VisualStyle, StyleProgram> = {
  fractalFlight: FRACTAL_FLIGHT,
  liquidInk: LIQUID_INK,
  fractalFlames: FRACTAL_FLAMES,
  spectrumRings: SPECTRUM_RINGS,
  particleField: PARTICLE_FIELD,
  waveformTunnel: WAVEFORM_TUNNEL,
};
