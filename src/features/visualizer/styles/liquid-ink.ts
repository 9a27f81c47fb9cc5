import { SHADER_PRELUDE } from './shader-prelude';
import type { StyleProgram } from './style-program';

/**
 * Three dyes, one in each channel, are advected by a divergence-free flow. Jets cross the water,
 * each a vortex pair that rolls its dye into a plume. Each band pours its own dye; bass also
 * drives the current, mids add eddies and treble lights the plumes' edges.
 */
const flowSource = `${SHADER_PRELUDE}
const int JET_COUNT = 6;
const float JET_RADIUS = 0.3;
const float FADE_RATE = 0.12;

// The curl of a plane wave, which moves dye without compressing it.
float2 getWaveVelocity(float2 point, float2 waveVector, float phase) {
  return normalize(waveVector).yx * float2(1, -1) * cos(dot(point, waveVector) + phase);
}

float2 getCurrentVelocity(float2 point, float moment) {
  float2 current =
    getWaveVelocity(point, float2(2.1, 0.9), 0.21 * moment) +
    getWaveVelocity(point, float2(-1.3, 2.4), 1.7 - 0.17 * moment);
  float2 eddies =
    getWaveVelocity(point, float2(7.7, 3.1), 0.29 * moment) +
    getWaveVelocity(point, float2(-3.9, 8.3), 2.3 - 0.25 * moment) +
    0.6 * getWaveVelocity(point, float2(15.7, -11.1), 0.43 * moment) +
    0.6 * getWaveVelocity(point, float2(10.3, 18.9), -0.37 * moment) +
    0.25 * getWaveVelocity(point, float2(-37.1, 9.7), 0.61 * moment) +
    0.25 * getWaveVelocity(point, float2(13.3, 41.9), -0.53 * moment);
  return (0.04 + 0.04 * bass) * current + (0.014 + 0.02 * mid) * eddies;
}

// Moves 'point' back by 'seconds', and returns the dye poured on it with its coverage in alpha.
float4 traceBack(inout float2 point, float moment, float seconds) {
  float2 extent = 0.5 * resolution / getPixelScale();
  float2 velocity = getCurrentVelocity(point, moment);
  float4 poured = float4(0);
  for (int index = 0; index < JET_COUNT; index++) {
    // A jet lasts TAU seconds, and then starts again from a new position.
    float jet = float(index);
    float lifetimes = moment / TAU + jet / float(JET_COUNT);
    float age = fract(lifetimes);
    float3 random = getRandom(float2(mod(floor(lifetimes), 100), 17 * jet));
    float2 heading = rotate(float2(1, 0), TAU * random.z);
    float2 offset = point - extent * (1.6 * random.xy - 0.8) - (age - 0.5) * heading;
    float squaredDistance = dot(offset, offset) / (JET_RADIUS * JET_RADIUS);
    if (squaredDistance > 8) continue;

    float3 dye = float3(equal(float3(mod(jet, 3)), float3(0, 1, 2)));
    float level = dot(dye, float3(bass, mid, treble));
    float strength = sin(PI * age);
    float across = dot(offset, heading.yx * float2(-1, 1)) / (JET_RADIUS * JET_RADIUS);
    float2 pairVelocity = heading + 2 * across * offset.yx * float2(-1, 1);
    velocity += strength * (0.3 + 0.35 * level) * exp(-squaredDistance) * pairVelocity;

    // The dye leaves in fine streams, tinted on one side, which the flow draws out into silk.
    float streams = 0.62 + 0.24 * sin(9 * across + 2 * age) + 0.14 * sin(23 * across - 3 * age);
    float3 tintedDye = mix(dye, dye.gbr, 0.6 * smoothstep(-0.5, 2.5, across));
    float rate = strength * strength * (1.1 + 2.4 * level) * streams * exp(-3.2 * squaredDistance);
    poured = mix(poured, float4(tintedDye * (0.25 + 0.75 * streams), 1), 1 - exp(-rate * seconds));
  }
  point -= seconds * velocity;
  return poured;
}
`;

/** Integrates the flow backwards in one pass, so that the first frame is already full of ink. */
const initialShader = `${flowSource}
const int HISTORY_STEP_COUNT = 52;
const float HISTORY_STEP_SECONDS = 0.14;

half4 main(float2 pixel) {
  float2 point = getPosition(pixel);
  float3 dyes = float3(0);
  float visibility = 1;
  for (int index = 0; index < HISTORY_STEP_COUNT; index++) {
    float4 poured =
      traceBack(point, time - float(index) * HISTORY_STEP_SECONDS, HISTORY_STEP_SECONDS);
    dyes += visibility * poured.rgb;
    visibility *= (1 - poured.a) * (1 - FADE_RATE * HISTORY_STEP_SECONDS);
  }
  float3 olderDyes = max(sin(dot(point, float2(2.4, 3.2)) + float3(0, 2.1, 4.2)), 0);
  olderDyes *= 0.8 * olderDyes * getCrest(7 * point.x - 4 * point.y, 1);
  return half4(dyes + visibility * olderDyes, 1);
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
  float3 dither = getRandom(pixel + stepIndex * float2(7, 13)) - 0.5;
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
  float3 weights = dyes * dyes + 1e-6;
  float3 ink = (weights.r * bassColor + weights.g * midColor + weights.b * trebleColor) /
    dot(weights, float3(1));

  float2 reach = 0.005 * unit;
  float2 slope = float2(
    getThickness(coordinate + float2(reach.x, 0)) - getThickness(coordinate - float2(reach.x, 0)),
    getThickness(coordinate + float2(0, reach.y)) - getThickness(coordinate - float2(0, reach.y))
  );
  float lighting = dot(normalize(float3(-4 * slope, 1)), normalize(float3(-0.5, -0.6, 0.65)));
  float shadow = saturate(getThickness(coordinate - 0.025 * unit) - thickness);

  // Thin dye is a translucent veil, and thick dye glows.
  float3 light = ink * (0.12 + 3 * thickness) * thickness * (0.25 + 1.15 * max(lighting, 0));
  light *= (1 - 0.6 * shadow) * (1 + 0.12 * pulse);
  float edge = smoothstep(0.7, 1, lighting);
  light +=
    shadowColor + mix(ink, highlightColor, 0.6) * edge * edge * thickness * (0.2 + 0.8 * treble);
  return finishColor(light, pixel);
}
`;

export const LIQUID_INK: StyleProgram = {
  displayShader,
  simulation: {
    initialShader,
    stepShader,
    warmUpStepCount: 1,
    isSquare: false,
    isCubic: true,
  },
};
