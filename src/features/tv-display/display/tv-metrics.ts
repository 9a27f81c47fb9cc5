import { createContext, use } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';

export interface TvMetrics {
  width: number;
  height: number;
  /** 1% of the height of a 16:9 screen. Every size on the TV is a multiple of it. */
  unit: number;
  /** True on a phone or tablet that is held upright. */
  isPortrait: boolean;
  marginX: number;
  marginY: number;
}

/** The 5% safe margin, plus room for the burn-in shift. */
const MARGIN_RATIO = 0.056;
/** The smallest width, in units, that each layout needs. */
const MIN_WIDTH_UNITS = { landscape: 1600 / 9, portrait: 68 };
const MIN_PORTRAIT_HEIGHT_UNITS = 125;

const NO_INSETS: EdgeInsets = { top: 0, right: 0, bottom: 0, left: 0 };

export function getTvMetrics(width: number, height: number, insets = NO_INSETS): TvMetrics {
  const isPortrait = height > width;
  const unit = isPortrait
    ? Math.min(height / MIN_PORTRAIT_HEIGHT_UNITS, width / MIN_WIDTH_UNITS.portrait)
    : Math.min(height / 100, width / MIN_WIDTH_UNITS.landscape);
  return {
    width,
    height,
    unit,
    isPortrait,
    marginX: Math.max(width * MARGIN_RATIO, insets.left, insets.right),
    marginY: Math.max(height * MARGIN_RATIO, insets.top, insets.bottom),
  };
}

export const TvMetricsContext = createContext<TvMetrics>(getTvMetrics(0, 0));

export function useTvMetrics(): TvMetrics {
  return use(TvMetricsContext);
}
