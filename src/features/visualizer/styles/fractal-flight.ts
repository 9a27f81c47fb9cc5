import { SHADER_PRELUDE } from './shader-prelude';
import type { StyleProgram } from './style-program';

/**
 * Ray-marches an endless vault, made by alternating box folds and sphere inversions.
 * Bass widens the lens and drives the light down the vault, mids reshape it, treble lights its edges.
 */
const displayShader = `${SHADER_PRELUDE}
const int MARCH_STEP_COUNT = 72;
const int FOLD_COUNT = 7;
const float MAX_DISTANCE = 9;
// 50 cells of length 4 pass before travel wraps.
const float SPEED = 1 / PI;

// Returns the distance to the surface and two orbit traps for colouring.
float3 measureFractal(float3 point, float inversionRadius) {
  float clearance = 0.16 - length(point.xy);
  point += float3(1, 1, 0);
  float scale = 1;
  float2 traps = float2(10);
  for (int fold = 0; fold < FOLD_COUNT; fold++) {
    point -= 2 * floor(0.5 * point + 0.5);
    float squaredRadius = dot(point, point);
    traps = min(traps, float2(squaredRadius, abs(point.z)));
    float inversion = inversionRadius / squaredRadius;
    point *= inversion;
    scale *= inversion;
  }
  float tubes = min(length(point.xy), min(length(point.yz), length(point.xz))) - 0.12;
  return float3(max(0.4 * tubes / scale - 0.0004, clearance), traps);
}

float3 getNormal(float3 point, float inversionRadius, float surfaceDistance, float epsilon) {
  return normalize(float3(
    measureFractal(point + float3(epsilon, 0, 0), inversionRadius).x,
    measureFractal(point + float3(0, epsilon, 0), inversionRadius).x,
    measureFractal(point + float3(0, 0, epsilon), inversionRadius).x
  ) - surfaceDistance + 1e-9);
}

half4 main(float2 pixel) {
  float2 position = rotate(getPosition(pixel), 0.05 * travel + 0.2 * sin(0.11 * time));
  float3 origin = float3(0.06 * sin(0.23 * travel), 0.06 * cos(0.17 * travel), SPEED * travel);
  float3 ray = normalize(float3(position, 1.15 - 0.07 * bass));
  ray.xz = rotate(ray.xz, 0.3 * sin(0.09 * travel));
  ray.yz = rotate(ray.yz, 0.15 * sin(0.13 * travel));
  float inversionRadius = 1.24 + 0.08 * sin(0.06 * midPhase) + 0.008 * mid;
  float pixelAngle = 0.5 / getPixelScale();

  float depth = 0.02;
  float stepCount = 0;
  float3 hit = float3(0);
  for (int index = 0; index < MARCH_STEP_COUNT; index++) {
    hit = measureFractal(origin + depth * ray, inversionRadius);
    if (hit.x < pixelAngle * depth || depth > MAX_DISTANCE) break;
    depth += hit.x;
    stepCount++;
  }

  float3 point = origin + depth * ray;
  float3 normal = getNormal(point, inversionRadius, hit.x, 2 * pixelAngle * depth);
  float occlusion = pow(saturate(1.6 * hit.y), 1.2) * exp(-0.02 * stepCount);
  float3 albedo = getGradientColor(0.5 +
    0.5 * sin(6 * hit.y + 4 * hit.z + 0.5 * point.z * PI + 1.5 * (point.x + point.y)));

  float3 toLight = float3(0, 0, origin.z + 1.2) - point;
  float lightFalloff = (5 + 1.5 * pulse) / (1 + dot(toLight, toLight));
  toLight = normalize(toLight);
  float diffuse = max(dot(normal, toLight), 0);
  float specular = pow(max(dot(reflect(ray, normal), toLight), 0), 20);
  float facing = max(dot(normal, -ray), 0);
  float3 light = occlusion * (
    albedo * (diffuse * lightFalloff + 0.3 * facing * facing) +
    highlightColor * specular * lightFalloff
  );

  float wave = getCrest(PI * point.z - 2 * bassPhase, 8);
  float edges = exp(-45 * hit.z) + 0.8 * occlusion * pow(saturate(1 - facing), 3);
  light += trebleColor * edges * (0.05 + 0.7 * treble) * (0.35 + 1.5 * wave);

  float ahead = max(ray.z, 0);
  float glare = 4 / pow(1 + 420 * (1 - ahead), 1.8);
  float3 fog = shadowColor + 0.035 * bassColor * pow(ahead, 3) + (0.5 + 0.5 * energy) *
    (0.5 * bassColor * pow(ahead, 30) + mix(trebleColor, highlightColor, 0.4) * glare);
  return finishColor(mix(fog, light, exp(-0.04 * depth * depth)), pixel);
}
`;

export const FRACTAL_FLIGHT: StyleProgram = { displayShader, simulation: null };
