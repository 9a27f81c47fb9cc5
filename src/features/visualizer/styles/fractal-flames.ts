import { SHADER_PRELUDE } from './shader-prelude';
import type { StyleProgram } from './style-program';

/**
 * An iterated function system with swirl, julia and spherical variations, shaded by log density.
 *
 * The usual chaos game scatters millions of points, which a fragment shader cannot do. This one
 * iterates the density itself: each pixel gathers from the inverse of every transform, weighted by
 * the inverse's Jacobian determinant. The channels hold the density of the three band colours.
 * Bass opens the petals, mids twist the swirl and treble sends sparks along the arms.
 */
const systemSource = `${SHADER_PRELUDE}
uniform shader state;

// The state covers the whole plane, with most texels inside this radius.
const float DOMAIN_RADIUS = 1.5;
const float DENSITY_GAIN = 60;
const float LOG_RANGE = 12;
const float MAX_JACOBIAN = 30;
const float SYMMETRY = 5;

float3 readDensity(float2 point) {
  float2 coordinate =
    0.5 + 0.5 * point * inversesqrt(point * point + DOMAIN_RADIUS * DOMAIN_RADIUS);
  return (exp2(LOG_RANGE * float3(state.eval(coordinate).rgb)) - 1) / DENSITY_GAIN;
}

// A transform moves the colour of what passes through it towards its own.
float3 blendColor(float3 density, float3 color, float amount) {
  return mix(density, dot(density, float3(1)) * color, amount);
}

// Wanders between 'low' and 'high', so that the flame keeps changing its form.
float drift(float low, float high, float frequency) {
  return mix(low, high, 0.5 + 0.5 * sin(frequency * (travel + 40)));
}

float3 gatherSwirl(float2 point) {
  float scale = drift(1.01, 1.1, 0.11);
  float twist = drift(-0.35, 0.35, 0.07) + 0.04 * mid;
  float2 source = rotate(point, twist * dot(point, point) + drift(-0.2, 0.2, 0.05)) / scale;
  return blendColor(readDensity(source), float3(1, 0, 0), 0.25) / (scale * scale);
}

float3 gatherJulia(float2 point) {
  float exponent = drift(1.6, 2.4, 0.09);
  float scale = drift(0.72, 0.87, 0.13) + 0.025 * bass;
  float radius = length(point) / scale + 1e-4;
  float sourceRadius = pow(radius, exponent);
  float angle = SYMMETRY * atan(point.y, point.x) + 0.1 * midPhase;
  float2 source =
    sourceRadius * float2(cos(angle), sin(angle)) - float2(drift(0.42, 0.72, 0.06), 0);
  float jacobian = exponent * pow(sourceRadius / (radius * scale), 2);
  return blendColor(readDensity(source), float3(0, 1, 0), 0.55) * min(jacobian, MAX_JACOBIAN);
}

float3 gatherSpherical(float2 point) {
  float inversion = drift(0.09, 0.22, 0.08) / (dot(point, point) + 1e-4);
  float3 density = readDensity(inversion * point);
  return blendColor(density, float3(0, 0, 1), 0.8) * min(inversion * inversion, MAX_JACOBIAN);
}

// The weights sum to less than 1, so the density stays bounded.
float3 gatherDensity(float2 point) {
  return 0.6 * gatherSwirl(point) + 0.31 * gatherJulia(point) + 0.05 * gatherSpherical(point);
}
`;

const initialShader = `${SHADER_PRELUDE}
half4 main(float2 pixel) {
  return half4(0, 0, 0, 1);
}
`;

const stepShader = `${systemSource}
// New density enters on thin spiral arms, and every filament is an image of them.
float3 getSeedDensity(float2 point) {
  float radius = length(point) + 1e-4;
  float curl = drift(-2.2, 2.2, 0.04);
  float phase = SYMMETRY * (atan(point.y, point.x) - curl * radius);
  float across = (mod(phase, TAU) - PI) * radius / SYMMETRY;
  float along = (radius - 0.5) / 0.22;
  float width = max(0.004, 3 / resolution.x);
  float sparks = treble * getCrest(24 * radius - 3 * treblePhase, 6);
  float line = exp(-across * across / (width * width) - along * along) / width;
  return float3(0, 0, line * (0.018 + 0.016 * sparks));
}

half4 main(float2 pixel) {
  float2 coordinate = 2 * pixel / resolution - 1;
  float2 point = DOMAIN_RADIUS * coordinate * inversesqrt(1 - coordinate * coordinate);
  float3 density = gatherDensity(point) + getSeedDensity(point);
  return half4(saturate(log2(1 + DENSITY_GAIN * density) / LOG_RANGE), 1);
}
`;

/** Runs one more iteration at the frame's resolution, which is sharper than the state. */
const displayShader = `${systemSource}
half4 main(float2 pixel) {
  float2 point = rotate(getPosition(pixel), 0.02 * travel) * (0.92 - 0.025 * pulse);
  float3 density = gatherDensity(point);
  float total = dot(density, float3(1)) + 1e-5;
  float3 shares = density * density + 1e-9;
  float3 color = (shares.r * bassColor + shares.g * midColor + shares.b * trebleColor) /
    dot(shares, float3(1));
  float brightness = log(1 + 22 * total);
  float3 light = 0.21 * color * pow(brightness, 2.3) + 0.004 * highlightColor * pow(brightness, 4);
  return finishColor(shadowColor + light, pixel);
}
`;

export const FRACTAL_FLAMES: StyleProgram = {
  displayShader,
  simulation: {
    initialShader,
    stepShader,
    warmUpStepCount: 20,
    isSquare: true,
    isCubic: false,
  },
};
