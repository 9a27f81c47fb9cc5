import { WAVEFORM_LENGTH } from '../analysis/audio-snapshot';
import { SHADER_PRELUDE } from './shader-prelude';
import type { StyleProgram } from './style-program';

/**
 * Each ring is the waveform of one moment, bent into a circle. Rings appear in the distance and
 * pass the camera. Bass widens them, mids raise the waveform and treble sends sparks along them.
 */
const displayShader = `${SHADER_PRELUDE}
const int RING_COUNT = 30;
const float RING_SPACING = 0.13;
const float NEAR_DEPTH = 0.3;
const float POINT_COUNT = ${WAVEFORM_LENGTH};

// A quadratic B-spline through the waveform's points. Returns its value and its slope per point.
float2 readWaveform(float position, float age) {
  float point = position * (POINT_COUNT - 3) + 1.5;
  float centre = floor(point) + 0.5;
  float offset = point - centre;
  float previous = readAudio((centre - 1) / POINT_COUNT, age).x;
  float current = readAudio(centre / POINT_COUNT, age).x;
  float next = readAudio((centre + 1) / POINT_COUNT, age).x;
  float slope = 0.5 * (next - previous);
  float curvature = previous - 2 * current + next;
  return float2(current + offset * slope + 0.5 * curvature * (offset * offset + 0.25), slope +
    curvature * offset);
}

float2 getBend(float depth) {
  return 0.06 * depth * depth *
    float2(sin(0.31 * travel + 0.35 * depth), 0.7 * cos(0.23 * travel + 0.3 * depth));
}

float3 drawRing(float2 position, float age) {
  float progress = (age + fract(audioRow)) / float(RING_COUNT);
  float depth = NEAR_DEPTH + (1 - progress) * float(RING_COUNT) * RING_SPACING;
  float2 point = position * depth - getBend(depth);
  float radius = length(point);
  float baseRadius = 0.72 + 0.06 * bass;
  if (abs(radius - baseRadius) > 0.4) return float3(0);

  float row = floor(audioRow) - age;
  point = rotate(point, 0.1 * midPhase + 0.12 * depth);
  float angle = atan(point.x, point.y);
  float along = abs(angle) / PI;
  float amplitude = (0.035 + 0.075 * mid) * smoothstep(0, 0.08, min(along, 1 - along));
  float2 waveform = amplitude * readWaveform(along, age);
  float slope = waveform.y * POINT_COUNT / (PI * baseRadius);
  float offset = radius - baseRadius - waveform.x;
  float distanceToLine = abs(offset) * inversesqrt(1 + slope * slope);

  float width = 0.0014 + 0.0022 * readAudio(0.5, age).z;
  float blurredWidth = length(float2(width, 0.8 * depth / getPixelScale()));
  float core = exp(-pow(distanceToLine / blurredWidth, 2)) * width / blurredWidth;
  float halo = 0.14 * exp(-70 * distanceToLine) + 0.012 * fadeOut(0, 0.3, abs(radius - baseRadius));
  float spark =
    treble * getCrest(3 * angle + 2 * treblePhase + row * TAU * 5 / AUDIO_ROW_COUNT, 24);

  float3 color =
    getGradientColor(0.5 + 0.5 * sin(row * TAU * 2 / AUDIO_ROW_COUNT + 0.9 * sin(angle)));
  float fade = smoothstep(0, 0.7, progress) * fadeOut(0.93, 1, progress);
  return fade *
    (color * (3.4 * core + halo * (1 + 2 * spark)) + highlightColor * core * (0.15 + 4 * spark));
}

half4 main(float2 pixel) {
  float2 position = getPosition(pixel) * (1 - 0.025 * pulse);
  float farDepth = NEAR_DEPTH + float(RING_COUNT) * RING_SPACING;
  float distanceToEnd = distance(position, getBend(farDepth) / farDepth);
  float3 light = shadowColor + (0.5 + 0.5 * energy) *
    (0.25 * bassColor * exp(-5 * distanceToEnd) +
      3 * mix(trebleColor, highlightColor, 0.5) * exp(-34 * distanceToEnd));
  for (int age = 0; age < RING_COUNT; age++) light += drawRing(position, float(age));
  return finishColor(light, pixel);
}
`;

export const WAVEFORM_TUNNEL: StyleProgram = { displayShader, simulation: null };
