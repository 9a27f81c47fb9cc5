export function LearningBanner(): null {
  return null;
}
