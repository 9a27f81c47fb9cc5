export interface SkippedFile {
  path: string;
  reason: string;
}

export function describeError(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
