import { SHADER_PRELUDE } from './shader-prelude';
import type { StyleProgram } from './style-program';

/**
 * Three dyes, one in each channel, are poured into a divergence-free flow and advected.
 * Each band pours its own dye; bass also pushes the flow, mids add eddies and treble a sheen.
 */
const flowSource = `${SHADER_PRELUDE}
const float FADE_RATE = 0.07;

// The curl of a plane wave, which moves dye without compressing it.
float2 getWaveVelocity(float2 point, float2 waveVector, float phase) {
  return normalize(waveVector).yx * float2(1, -1) * cos(dot(point, waveVector) + phase);
}

float2 getVelocity(float2 point, float moment) {
  float2 current =
    getWaveVelocity(point, float2(2.1, 0.9), 0.21 * moment) +
    getWaveVelocity(point, float2(-1.3, 2.4), 1.7 - 0.17 * moment) +
    0.7 * getWaveVelocity(point, float2(3.1, -2.9), 4.1 + 0.13 * moment);
  float2 eddies =
    getWaveVelocity(point, float2(6.7, 3.1), 0.31 * moment) +
    getWaveVelocity(point, float2(-2.9, 7.3), 2.3 - 0.27 * moment) +
    0.4 * getWaveVelocity(point, float2(12.7, -9.1), 0.43 * moment) +
    0.4 * getWaveVelocity(point, float2(8.3, 14.9), -0.37 * moment);
  return (0.045 + 0.05 * bass) * current + (0.012 + 0.022 * mid) * eddies;
}

// Moves 'point' back by 'seconds', and returns the dye poured on it with its coverage in alpha.
float4 traceBack(inout float2 point, float moment, float seconds) {
  float2 extent = 0.5 * resolution / getPixelScale();
  float4 poured = float4(0);
  float2 velocity = getVelocity(point, moment);
  for (int index = 0; index < 6; index++) {
    float source = float(index);
    float3 dye = float3(equal(float3(mod(source, 3)), float3(0, 1, 2)));
    float level = dot(dye, float3(bass, mid, treble));
    float2 centre = 0.8 * extent * sin(
      moment * float2(0.05 + 0.01 * source, 0.11 - 0.01 * source) + source * float2(2.1, 4.4)
    );
    float2 offset = point - centre;
    float squaredDistance = dot(offset, offset);
    velocity += offset * (0.002 + 0.006 * level) / (squaredDistance + 0.006) * exp(-2 * squaredDistance);
    float radius = 0.05 + 0.035 * level;
    float coverage = smoothstep(radius, 0.6 * radius, sqrt(squaredDistance));
    float strength = smoothstep(-0.9, 0.3, sin(2.3 * moment + 1.9 * source));
    poured = mix(poured, float4(strength * dye, 1), coverage * (1 - exp(-14 * seconds)));
  }
  point -= seconds * velocity;
  return poured;
}
`;

/** Integrates the flow backwards in one pass, so that the first frame is already full of ink. */
const initialShader = `${flowSource}
const int HISTORY_STEP_COUNT = 80;
const float HISTORY_STEP_SECONDS = 0.2;

half4 main(float2 pixel) {
  float2 point = getPosition(pixel);
  float3 dyes = float3(0);
  float visibility = 1;
  for (int index = 0; index < HISTORY_STEP_COUNT; index++) {
    float4 poured = traceBack(point, time - float(index) * HISTORY_STEP_SECONDS, HISTORY_STEP_SECONDS);
    dyes += visibility * poured.rgb;
    visibility *= (1 - poured.a) * (1 - FADE_RATE * HISTORY_STEP_SECONDS);
  }
  return half4(dyes, 1);
}
`;

const stepShader = `${flowSource}
uniform shader state;

half4 main(float2 pixel) {
  float2 point = getPosition(pixel);
  float4 poured = traceBack(point, time, deltaTime);
  float2 source = 0.5 + point * float2(1, -1) * getPixelScale() / resolution;
  float3 dyes = state.eval(source).rgb * (1 - FADE_RATE * deltaTime) * (1 - poured.a) + poured.rgb;
  // One step fades by less than an 8-bit level, which rounding would undo without dither.
  float dither = getRandom(pixel + stepIndex * float2(7, 13)).x - 0.5;
  return half4(saturate(dyes + 0.99 * dither / 255), 1);
}
`;

const displayShader = `${SHADER_PRELUDE}
uniform shader state;

float getThickness(float2 coordinate) {
  return dot(state.eval(coordinate).rgb, float3(1));
}

half4 main(float2 pixel) {
  float2 coordinate = pixel / resolution;
  float2 unit = getPixelScale() / resolution;
  float3 dyes = state.eval(coordinate).rgb;
  float thickness = dot(dyes, float3(1));

  // Weighting towards the strongest dye keeps mixtures from turning grey.
  float3 weights = dyes * dyes * dyes + 1e-6;
  float3 ink = (weights.r * bassColor + weights.g * midColor + weights.b * trebleColor) /
    dot(weights, float3(1));

  float2 reach = 0.005 * unit;
  float2 slope = float2(
    getThickness(coordinate + float2(reach.x, 0)) - getThickness(coordinate - float2(reach.x, 0)),
    getThickness(coordinate + float2(0, reach.y)) - getThickness(coordinate - float2(0, reach.y))
  );
  float3 normal = normalize(float3(-2.5 * slope, 1));
  float lighting = dot(normal, normalize(float3(-0.5, -0.6, 0.65)));
  float shadow = saturate(getThickness(coordinate - 0.02 * unit) - thickness);

  float3 light = shadowColor + ink * 1.7 * pow(thickness, 1.5) * (0.45 + 0.85 * lighting);
  light *= (1 - 0.7 * shadow) * (1 + 0.15 * pulse);
  light += highlightColor * pow(max(lighting, 0), 24) * thickness * (0.2 + 0.9 * treble);
  return finishColor(light, pixel);
}
`;

export const LIQUID_INK: StyleProgram = {
  displayShader,
  simulation: {
    initialShader,
    stepShader,
    warmUpStepCount: 1,
    maxPixelCount: 2_080_000,
    isSquare: false,
    isCubic: true,
  },
};
