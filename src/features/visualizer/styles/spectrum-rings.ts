import { SPECTRUM_LENGTH } from '../analysis/audio-snapshot';
import { BAND_RANGES } from '../analysis/spectrum';
import { SHADER_PRELUDE } from './shader-prelude';
import type { StyleProgram } from './style-program';

function formatRange({ start, end }: { start: number; end: number }): string {
  return `float2(${start + 0.5}, ${end - 0.5}) / ${SPECTRUM_LENGTH}`;
}

/**
 * Three rings of bars show the spectrum, with bass inside and treble outside. Rings of dots
 * carry its recent history to the edges of the screen.
 */
const displayShader = `${SHADER_PRELUDE}
const float2 BASS_RANGE = ${formatRange(BAND_RANGES.bass)};
const float2 MID_RANGE = ${formatRange(BAND_RANGES.mid)};
const float2 TREBLE_RANGE = ${formatRange(BAND_RANGES.treble)};
const float HISTORY_RADIUS = 0.9;
const float HISTORY_SPACING = 0.062;

// Folds a turn into 'count' mirrored lobes, so that the spectrum closes without a seam.
float foldTurn(float turn, float count) {
  return abs(2 * fract(turn * count) - 1);
}

// 'polar' is the radius and the fraction of a turn. 'span' is a bar's base radius and full length.
float3 drawBars(float2 polar, float2 span, float barCount, float lobeCount, float2 range, float3 color, float blur) {
  float barTurn = (floor(polar.y * barCount) + 0.5) / barCount;
  float level = readAudio(mix(range.x, range.y, foldTurn(barTurn, lobeCount)), 0).y;
  float barLength = span.y * (1 - exp(-1.5 * level * sqrt(level)));
  float along = polar.x - span.x;
  float across = (polar.y - barTurn) * TAU * polar.x;
  float halfWidth = 0.27 * TAU * span.x / barCount;
  float edge = length(float2(across, along - clamp(along, 0, barLength))) - halfWidth;
  float tip = saturate(along / (0.8 * span.y));
  float3 bar = mix(1.1 * color, 2 * color + 0.8 * highlightColor, tip * tip);

  float glowDistance = (along - 0.3 * span.y) / span.y;
  float glow = 0.06 * (0.4 + energy) / (1 + 5 * glowDistance * glowDistance * (1 + glowDistance * glowDistance));
  float rim = fadeOut(0, 0.0015 + blur, abs(along + halfWidth + 0.014));
  return bar * fadeOut(-blur, blur, edge) + color * (glow + 0.5 * rim);
}

float3 drawHistory(float2 polar, float blur) {
  float rings = (polar.x - HISTORY_RADIUS) / HISTORY_SPACING - fract(audioRow);
  float age = floor(rings + 0.5);
  if (age < 0) return float3(0);
  float dotCount = 120;
  float turn = polar.y + 0.5 * mod(floor(audioRow) - age, 2) / dotCount;
  float dotTurn = (floor(turn * dotCount) + 0.5) / dotCount;
  float column = foldTurn(dotTurn, 3);
  float3 history = readAudio(column, age + 1);
  float level = 1 - exp(-history.y - 0.5 * history.z);
  float2 offset = float2((turn - dotTurn) * TAU * polar.x, (rings - age) * HISTORY_SPACING);
  float progress = age + fract(audioRow);
  float radius = (0.002 + 0.022 * level * level) * smoothstep(0, 1.5, progress);
  return getGradientColor(column) * fadeOut(-blur, blur, length(offset) - radius) *
    smoothstep(0, 1, progress) * 1.1 * exp(-0.13 * progress);
}

half4 main(float2 pixel) {
  float scale = 0.56 * min(resolution.x, resolution.y);
  float2 position = (pixel - 0.5 * resolution) / scale;
  float blur = 0.9 / scale;
  float radius = length(position) * (1 - 0.02 * pulse);
  float turn = atan(position.x, position.y) / TAU;

  float2 drift = float2(sin(0.11 * time), cos(0.07 * time));
  float2 fromFirst = position - 1.2 * drift;
  float2 fromSecond = position + 1.2 * drift;
  float3 light = shadowColor + 0.07 * bassColor * exp(-dot(fromFirst, fromFirst)) +
    0.04 * midColor * exp(-dot(fromSecond, fromSecond));

  light += drawBars(float2(radius, turn + 0.1 * bassPhase / TAU), float2(0.2 + 0.02 * bass, 0.17), 36, 2, BASS_RANGE, bassColor, blur);
  light += drawBars(float2(radius, turn - 0.07 * midPhase / TAU), float2(0.43 + 0.01 * mid, 0.22), 96, 3, MID_RANGE, midColor, blur);
  light += drawBars(float2(radius, turn + 0.05 * treblePhase / TAU), float2(0.69 + 0.01 * treble, 0.2), 192, 6, TREBLE_RANGE, trebleColor, blur);
  light += drawHistory(float2(radius, turn), blur);

  float coreRadius = 0.055 + 0.04 * bass;
  light += bassColor * 0.5 * exp(-14 * radius);
  light += mix(bassColor, highlightColor, 0.6) * 2 * fadeOut(0.003 - blur, 0.003 + blur, abs(radius - coreRadius));
  return finishColor(light, pixel);
}
`;

export const SPECTRUM_RINGS: StyleProgram = { displayShader, simulation: null };
