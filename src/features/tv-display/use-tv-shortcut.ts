/** Phones have no TV shortcut; use-tv-shortcut.web.ts binds the desktop's. */
export function useTvShortcut(_onPress: () => void): void {}
