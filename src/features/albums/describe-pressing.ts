import type { Album } from '@/lib/api/api-types';
import { joinDetails } from '@/lib/format';

export function describePressing({ year, format, label, catalogNo }: Album): string {
  return joinDetails([year, format, label, catalogNo]);
}
