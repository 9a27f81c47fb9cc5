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

struct Ring {
  float2 spectrumRange;
  float3 color;
  float baseRadius;
  float maxBarLength;
  float barCount;
  float lobeCount;
  float angle;
};

// 'polar' is the radius and the fraction of a turn.
float3 drawBars(Ring ring, float2 polar, float blur) {
  float turn = polar.y + ring.angle / TAU;
  float barTurn = (floor(turn * ring.barCount) + 0.5) / ring.barCount;
  float column = mix(ring.spectrumRange.x, ring.spectrumRange.y, foldTurn(barTurn, ring.lobeCount));
  float level = readAudio(column, 0).y;
  float barLength = ring.maxBarLength * (1 - exp(-1.6 * pow(level, 0.85)));
  float along = polar.x - ring.baseRadius;
  float across = (turn - barTurn) * TAU * polar.x;
  float halfWidth = 0.27 * TAU * ring.baseRadius / ring.barCount;
  float edge = length(float2(across, along - clamp(along, 0, barLength))) - halfWidth;
  float tip = saturate(along / (0.8 * ring.maxBarLength));
  float3 bar = mix(1.1 * ring.color, 2 * ring.color + 0.8 * highlightColor, tip * tip);

  float glowSpread = pow(abs(along / ring.maxBarLength - 0.3), 2);
  float glow = 0.06 * (0.4 + energy) / (1 + 5 * glowSpread * (1 + glowSpread));
  float rim = fadeOut(0, 0.0015 + blur, abs(along + halfWidth + 0.014));
  return bar * fadeOut(-blur, blur, edge) + ring.color * (glow + 0.5 * rim);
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

  Ring bassRing = Ring(BASS_RANGE, bassColor, 0.19 + 0.03 * bass, 0.17, 36, 2, 0.1 * bassPhase);
  Ring midRing = Ring(MID_RANGE, midColor, 0.42 + 0.02 * mid, 0.21, 96, 3, -0.07 * midPhase);
  Ring trebleRing =
    Ring(TREBLE_RANGE, trebleColor, 0.685 + 0.015 * treble, 0.19, 192, 6, 0.05 * treblePhase);
  float2 polar = float2(radius, turn);
  light += drawBars(bassRing, polar, blur) + drawBars(midRing, polar, blur) +
    drawBars(trebleRing, polar, blur) + drawHistory(polar, blur);

  float coreRadius = 0.055 + 0.04 * bass;
  light += bassColor * 0.5 * exp(-14 * radius);
  float core = fadeOut(0.003 - blur, 0.003 + blur, abs(radius - coreRadius));
  light += 2 * core * mix(bassColor, highlightColor, 0.6);
  return finishColor(light, pixel);
}
`;

export const SPECTRUM_RINGS: StyleProgram = { displayShader, simulation: null };
