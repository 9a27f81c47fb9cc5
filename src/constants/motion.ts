export const SPRINGS = {
  press: { damping: 15, stiffness: 300, mass: 0.6 },
  tabBar: { damping: 16, stiffness: 220, mass: 0.7 },
  sheet: { damping: 20, stiffness: 160, mass: 0.8 },
} as const;

/** Art, text and colours change together over this duration. */
export const ALBUM_TRANSITION_MS = 900;
