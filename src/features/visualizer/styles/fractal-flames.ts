import { SHADER_PRELUDE } from './shader-prelude';
import type { StyleProgram } from './style-program';

/**
 * An iterated function system with swirl, julia and spherical variations, shaded by log density.
 *
 * The usual chaos game scatters millions of points, which a fragment shader cannot do. This one
 * iterates the density itself: each pixel gathers from the inverse of every transform, weighted by
 * the inverse's Jacobian determinant. The channels hold the density of the three band colours.
 * Bass opens the petals, mids twist the swirl and treble feeds the finest filaments.
 */
const systemSource = `${SHADER_PRELUDE}
uniform shader state;

// The state covers the whole plane, with most texels inside this radius.
const float DOMAIN_RADIUS = 1.5;
const float DENSITY_GAIN = 60;
const float LOG_RANGE = 12;

float3 readDensity(float2 point) {
  float2 coordinate = 0.5 + 0.5 * point * inversesqrt(point * point + DOMAIN_RADIUS * DOMAIN_RADIUS);
  return (exp2(LOG_RANGE * float3(state.eval(coordinate).rgb)) - 1) / DENSITY_GAIN;
}

// A transform moves the colour of what passes through it towards its own.
float3 blendColor(float3 density, float3 color, float amount) {
  return mix(density, dot(density, float3(1)) * color, amount);
}

float3 gatherSwirl(float2 point) {
  float scale = 0.86;
  float twist = 0.55 * sin(0.05 * time) + 0.25 + 0.06 * mid;
  float2 source = rotate(point, twist * dot(point, point) + 0.5 + 0.3 * sin(0.04 * midPhase)) / scale;
  return blendColor(readDensity(source), float3(0, 1, 0), 0.12) / (scale * scale);
}

float3 gatherJulia(float2 point) {
  float power = 5;
  float exponent = -2.2;
  float scale = 0.72 + 0.04 * bass;
  float radius = length(point) / scale + 1e-4;
  float sourceRadius = pow(radius, exponent);
  float angle = power * atan(point.y, point.x) + 0.1 * travel;
  float2 offset = (0.62 + 0.2 * sin(0.07 * time)) * float2(1, 0);
  float2 source = sourceRadius * float2(cos(angle), sin(angle)) - offset;
  float jacobian = abs(exponent) * pow(sourceRadius / (radius * scale), 2);
  return blendColor(readDensity(source), float3(1, 0, 0), 0.4) * min(jacobian, 30);
}

float3 gatherSpherical(float2 point) {
  float strength = 0.16;
  float squaredRadius = dot(point, point) + 1e-4;
  float2 source = rotate(strength * point / squaredRadius, 0.03 * treblePhase);
  float jacobian = pow(strength / squaredRadius, 2);
  return blendColor(readDensity(source), float3(0, 0, 1), 0.7) * min(jacobian, 30);
}

// New density enters on a thin ring, and every filament is an image of it.
float3 getSeedDensity(float2 point) {
  float distanceToRing = length(point) - 0.42;
  float ring = exp(-pow(abs(distanceToRing) / 0.006, 2));
  return ring * float3(0, 0.4, 1 + treble) + float3(0.02, 0, 0) * exp(-6 * dot(point, point));
}

float3 gatherDensity(float2 point) {
  return 0.36 * gatherSwirl(point) + 0.5 * gatherJulia(point) + 0.08 * gatherSpherical(point) +
    getSeedDensity(point);
}
`;

const initialShader = `${SHADER_PRELUDE}
half4 main(float2 pixel) {
  return half4(0, 0, 0, 1);
}
`;

const stepShader = `${systemSource}
half4 main(float2 pixel) {
  float2 coordinate = 2 * pixel / resolution - 1;
  float2 point = DOMAIN_RADIUS * coordinate * inversesqrt(1 - coordinate * coordinate);
  return half4(saturate(log2(1 + DENSITY_GAIN * gatherDensity(point)) / LOG_RANGE), 1);
}
`;

/** Runs one more iteration at the frame's resolution, which is sharper than the state. */
const displayShader = `${systemSource}
half4 main(float2 pixel) {
  float2 point = rotate(getPosition(pixel), 0.02 * travel) * (1.05 - 0.03 * pulse);
  float3 density = gatherDensity(point);
  float total = dot(density, float3(1)) + 1e-5;
  float3 shares = density * density + 1e-9;
  float3 color = (shares.r * bassColor + shares.g * midColor + shares.b * trebleColor) /
    dot(shares, float3(1));
  float brightness = log(1 + 8 * total);
  float3 light = 0.35 * color * brightness * brightness + 0.01 * highlightColor * pow(brightness, 4);
  return finishColor(shadowColor + light, pixel);
}
`;

export const FRACTAL_FLAMES: StyleProgram = {
  displayShader,
  simulation: {
    initialShader,
    stepShader,
    warmUpStepCount: 14,
    maxPixelCount: 2_080_000,
    isSquare: true,
    isCubic: false,
  },
};
