import { z } from 'zod';

export const LISTENING_MODES = ['vinyl', 'cd', 'radio', 'playlist'] as const;
export const VISUAL_STYLES = [
  'fractalFlight',
  'liquidInk',
  'fractalFlames',
  'spectrumRings',
  'particleField',
  'waveformTunnel',
] as const;
export const MAX_SENSITIVITY = 2;

const sensitivitySchema = z.number().min(0).max(MAX_SENSITIVITY);

export const settingsSchema = z.object({
  mode: z.enum(LISTENING_MODES),
  micOn: z.boolean(),
  syncOn: z.boolean(),
  visualStyle: z.enum(VISUAL_STYLES),
  sens: z.object({ bass: sensitivitySchema, mid: sensitivitySchema, treble: sensitivitySchema }),
  useLoops: z.boolean(),
  firstLaunchAt: z.iso.datetime(),
  hasCompletedOnboarding: z.boolean(),
});

export type SettingsValues = z.infer<typeof settingsSchema>;
export type ListeningMode = SettingsValues['mode'];
export type VisualStyle = SettingsValues['visualStyle'];

export const DEFAULT_PREFERENCES = {
  mode: 'vinyl',
  micOn: true,
  syncOn: false,
  visualStyle: 'liquidInk',
  sens: { bass: 1, mid: 1, treble: 1 },
  useLoops: false,
} satisfies Partial<SettingsValues>;
