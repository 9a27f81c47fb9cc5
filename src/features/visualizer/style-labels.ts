import type { VisualStyle } from '@/features/settings/settings-schema';

export const STYLE_LABELS: Record<VisualStyle, string> = {
  fractalFlight: 'Fractal Flight',
  liquidInk: 'Liquid Ink',
  fractalFlames: 'Fractal Flames',
  spectrumRings: 'Spectrum Rings',
  particleField: 'Particle Field',
  waveformTunnel: 'Waveform Tunnel',
};
