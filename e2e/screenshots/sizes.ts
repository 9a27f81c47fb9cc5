export interface Size {
  width: number;
  height: number;
  /** Stands in for the status bar, the camera cutout and the home bar. */
  insets?: { top?: number; bottom?: number; left?: number; right?: number };
}

export const SIZES = {
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  small: { width: 360, height: 640, insets: { top: 24 } },
  landscape: { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
  tablet: { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
  desktop: { width: 1280, height: 800 },
  '1080p': { width: 1920, height: 1080 },
  '4k': { width: 3840, height: 2160 },
} satisfies Record<string, Size>;

export type SizeName = keyof typeof SIZES;
export type Scheme = 'light' | 'dark';

export const DEVICE_SIZES: SizeName[] = ['phone', 'small', 'landscape', 'tablet', 'desktop'];
export const TV_SIZES: SizeName[] = ['1080p', '4k'];
export const SCHEMES: Scheme[] = ['light', 'dark'];
