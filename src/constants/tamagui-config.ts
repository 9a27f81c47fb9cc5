import { createTamagui, createTokens } from '@tamagui/core';

import { RADIUS, SPACE } from './layout';

// Colours depend on the playing album, so they come from useColors and not from a static theme.
export const tamaguiConfig = createTamagui({
  tokens: createTokens({
    space: { ...SPACE, true: SPACE.md },
    size: { ...SPACE, true: SPACE.md },
    radius: RADIUS,
  }),
  themes: { base: {} },
  // Flex and position behave the same on desktop as on phones.
  settings: { styleCompat: 'react-native', defaultPosition: 'relative' },
});

type AppTamaguiConfig = typeof tamaguiConfig;

declare module '@tamagui/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Tamagui's documented way to type tokens
  interface TamaguiCustomConfig extends AppTamaguiConfig {}
}
