import { SHADER_PRELUDE } from './shader-prelude';
import type { StyleProgram } from './style-program';

/**
 * A low flight over rows of particles, seen through a lens with a shallow depth of field.
 * Bass raises the swell, mids ripple it, and treble makes single particles and the dust sparkle.
 */
const displayShader = `${SHADER_PRELUDE}
const int ROW_COUNT = 56;
const float ROW_SPACING = 0.13;
const float COLUMN_SPACING = 0.075;
const float NEAR_DEPTH = 0.55;
const float FOCUS_DEPTH = 2.1;
const float CAMERA_HEIGHT = 0.75;
const float HORIZON = 0.3;
// 1,600 rows pass before travel wraps.
const float ROWS_PER_TRAVEL = 8 / PI;

float getSwellHeight() { return 0.16 + 0.13 * bass; }
float getRippleHeight() { return 0.02 + 0.045 * mid; }

float getHeight(float x, float depth) {
  float swell = sin(1.1 * x + 0.9 * depth + 0.5 * bassPhase) +
    0.7 * sin(1.5 * depth - 1.4 * x + 0.37 * travel);
  float ripple = sin(4.3 * x + 2.9 * depth - 1.3 * midPhase);
  return 0.6 * getSwellHeight() * swell + getRippleHeight() * ripple;
}

// A disc keeps roughly the same total light as defocus spreads it.
float drawDisc(float distanceToCentre, float sharpRadius, float defocus) {
  float pixelSize = 1 / getPixelScale();
  float radius = length(float3(sharpRadius, defocus, 0.7 * pixelSize));
  float softness = pixelSize + 0.18 * radius;
  return fadeOut(radius - softness, radius + softness, distanceToCentre) *
    pow(sharpRadius / radius, 1.6);
}

float3 drawParticle(float2 position, float column, float row, float depth) {
  float3 random = getRandom(float2(column, row));
  float x = (column + 0.5 * random.x - 0.25) * COLUMN_SPACING;
  float height = getHeight(x, depth);
  float2 centre = float2(x, height - CAMERA_HEIGHT + 0.025 * (random.y - 0.5)) / depth;
  float sparkle = treble * getCrest(3 * treblePhase + 90 * random.y, 14) * step(0.55, random.z);
  float sharpRadius = (0.005 + 0.005 * random.z * random.z + 0.005 * sparkle) / depth;
  float disc =
    drawDisc(distance(position, centre), sharpRadius, 0.026 * abs(1 / depth - 1 / FOCUS_DEPTH));
  float crest = 0.5 + 0.5 * height / getSwellHeight();
  float3 color = getGradientColor(crest + 0.3 * (random.x - 0.5));
  return disc * (color * (1.6 + 3.5 * crest * crest) + 5 * highlightColor * sparkle);
}

float3 drawRows(float2 position) {
  float3 light = float3(0);
  float advance = travel * ROWS_PER_TRAVEL;
  for (int index = 0; index < ROW_COUNT; index++) {
    float rowsAhead = float(index) + 1 - fract(advance);
    float depth = NEAR_DEPTH + rowsAhead * ROW_SPACING * (0.4 + 0.6 * rowsAhead / float(ROW_COUNT));
    float2 world = position * depth + float2(0, CAMERA_HEIGHT);
    if (abs(world.y) > 0.7) continue;
    float above = world.y - getHeight(world.x, depth);
    float fade = smoothstep(0, 2, rowsAhead) * fadeOut(25, float(ROW_COUNT), rowsAhead);
    light += fade * 0.008 * getGradientColor(0.4 + 1.5 * world.y) * fadeOut(0, 0.2, abs(above));
    if (abs(above) > 0.12) continue;
    float row = mod(floor(advance) + float(index), 400);
    float column = floor(world.x / COLUMN_SPACING);
    light += fade *
      (drawParticle(position, column, row, depth) + drawParticle(position, column + 1, row, depth));
  }
  return light;
}

float3 drawDust(float2 position) {
  float3 light = float3(0);
  for (int index = 0; index < 4; index++) {
    float layer = float(index);
    float cellsPerUnit = 2.2 + 2.4 * layer * layer;
    float2 grid = rotate(position, 0.4 * layer - 0.5) * cellsPerUnit - float2(0, travel / TAU);
    float2 cell = floor(grid);
    float3 random = getRandom(float2(cell.x + 37 * layer, mod(cell.y, 100)));
    float2 centre = 0.5 + 0.25 * sin(TAU * random.xy + 0.3 * time);
    float twinkle = 0.5 + 0.5 * sin(treblePhase + 40 * random.x);
    float disc = drawDisc(distance(grid - cell, centre) / cellsPerUnit, 0.0022 +
      0.002 * random.y * (1 - 0.3 * layer), 0.05 * exp(-1.5 * layer));
    light += disc * step(0.55, random.z) * getGradientColor(random.x) *
      (0.4 + 2.5 * twinkle * (0.4 + treble)) / (1 + layer);
  }
  return light;
}

half4 main(float2 pixel) {
  float2 position = rotate(getPosition(pixel), 0.1 * sin(0.07 * time)) - float2(0, HORIZON);
  float2 fromGlow = (position - float2(0.6 * sin(0.05 * time), -0.1)) * float2(0.7, 2);
  float glow = (1 + 0.2 * pulse) / (1 + 4 * dot(fromGlow, fromGlow));
  float3 light = shadowColor + 0.09 * bassColor * glow * glow + 0.35 * midColor * pow(glow, 4);
  return finishColor(light + drawRows(position) + drawDust(position), pixel);
}
`;

export const PARTICLE_FIELD: StyleProgram = { displayShader, simulation: null };
