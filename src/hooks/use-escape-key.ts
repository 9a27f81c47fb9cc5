/** Phones go back with the system's own gesture or button. */
export function useEscapeKey(_onEscape: () => void): void {}
