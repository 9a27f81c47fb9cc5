import { createContext, use } from 'react';

import { BASE_COLORS, type Colors } from '@/constants/colors';

export const ColorsContext = createContext<Colors>(BASE_COLORS.light);

export function useColors(): Colors {
  return use(ColorsContext);
}
