import { AUDIO_TEXTURE_SIZE, MAX_TEXTURE_LEVEL } from '../rendering/audio-texture';

/** The uniforms and functions that every shader starts with. `Motion` documents the audio values. */
export const SHADER_PRELUDE = `
uniform shader audio;

uniform float2 resolution;
uniform float stepIndex;
uniform float time;
uniform float deltaTime;
uniform float travel;
uniform float audioRow;
uniform float energy;
uniform float pulse;
uniform float bass;
uniform float mid;
uniform float treble;
uniform float bassPhase;
uniform float midPhase;
uniform float treblePhase;
uniform float3 shadowColor;
uniform float3 bassColor;
uniform float3 midColor;
uniform float3 trebleColor;
uniform float3 highlightColor;

const float PI = 3.14159265;
const float TAU = 6.28318531;
const float AUDIO_ROW_COUNT = ${AUDIO_TEXTURE_SIZE.height};

// Pixels per unit of position. Every aspect ratio shows an area of 4 square units.
float getPixelScale() {
  return 0.5 * sqrt(resolution.x * resolution.y);
}

// The origin is the centre, and y points up.
float2 getPosition(float2 pixel) {
  return (pixel - 0.5 * resolution) * float2(1, -1) / getPixelScale();
}

float2 rotate(float2 point, float angle) {
  float sine = sin(angle);
  float cosine = cos(angle);
  return float2(cosine * point.x - sine * point.y, sine * point.x + cosine * point.y);
}

// 1 up to 'start' and 0 from 'end'. smoothstep is undefined on some GPUs when its edges are reversed.
float fadeOut(float start, float end, float value) {
  return 1 - smoothstep(start, end, value);
}

// A periodic peak from 0 to 1, narrower with 'sharpness'. The base of pow must not round below 0.
float getCrest(float phase, float sharpness) {
  return pow(saturate(0.5 + 0.5 * sin(phase)), sharpness);
}

float3 getRandom(float2 seed) {
  float3 value = fract(seed.xyx * float3(0.3719, 0.2531, 0.1847) + seed.yxy * 0.0613 + 0.29);
  value = fract(value * (value.yzx + 23.17) * 7.31);
  return fract(value * (value.zxy + 11.53) + value.yzx * 5.7);
}

// Returns the waveform, spectrum and bass level at 'column' (0 to 1), 'age' whole rows ago.
float3 readAudio(float column, float age) {
  float row = mod(floor(audioRow) - age, AUDIO_ROW_COUNT);
  float3 texel = audio.eval(float2(column, (row + 0.5) / AUDIO_ROW_COUNT)).rgb;
  return float3(2 * texel.r - 1, ${MAX_TEXTURE_LEVEL} * texel.gb);
}

// The bass colour at 0, mid at 0.5 and treble at 1.
float3 getGradientColor(float position) {
  float3 lower = mix(bassColor, midColor, smoothstep(0, 0.5, position));
  return mix(lower, trebleColor, smoothstep(0.5, 1, position));
}

// Tone-maps linear light, darkens the corners and dithers against banding.
half4 finishColor(float3 light, float2 pixel) {
  float2 offset = pixel / resolution - 0.5;
  light = max(light, 0) * (1.5 - 1.6 * dot(offset, offset));
  light *= (light + 0.015) / (light + 0.06);
  float peak = max(max(light.r, light.g), max(light.b, 0.0001));
  float3 mapped = mix(1 - exp(-light), light * (1 - exp(-peak)) / peak, 0.4);
  return half4(saturate(pow(mapped, float3(1 / 2.2)) + (getRandom(pixel).x - 0.5) / 255), 1);
}
`;
