import { getPalette } from 'colorthief';
import sharp from 'sharp';

const PALETTE_SIZE = 5;
const THUMBNAIL_SIZE_PX = 320;
/** The height of a 4K screen. */
const FULL_SIZE_PX = 2160;
const MAX_INPUT_PIXEL_COUNT = 8000 * 8000;
const ACCEPTED_FORMATS = new Set(['jpeg', 'png', 'webp', 'gif', 'tiff', 'heif']);

export const NEUTRAL_PALETTE = ['#3a3a3c', '#55555a', '#77777d', '#242426', '#a1a1a8'];

export class InvalidImageError extends Error {}

interface ProcessedImage {
  palette: string[];
  thumbnailJpeg: Buffer;
  fullJpeg: Buffer;
}

function formatHex(channels: number[]): string {
  return `#${channels.map((value) => Math.round(value).toString(16).padStart(2, '0')).join('')}`;
}

/** A plain cover has fewer than five colours, so tints and shades of the first fill the rest. */
function completePalette(colors: number[][]): string[] {
  const [dominant] = colors;
  if (!dominant) return NEUTRAL_PALETTE;
  const variants = [0.2, 0.4, 0.6, 0.8].flatMap((amount) =>
    [0, 255].map((target) => dominant.map((value) => value + (target - value) * amount)),
  );
  return [...new Set([...colors, ...variants].map(formatHex))].slice(0, PALETTE_SIZE);
}

async function extractPalette(jpeg: Buffer): Promise<string[]> {
  const colors = await getPalette(jpeg, {
    colorCount: PALETTE_SIZE,
    colorSpace: 'rgb',
    ignoreWhite: false,
  });
  const byPopulation = (colors ?? []).sort((a, b) => b.population - a.population);
  return completePalette(byPopulation.map((color) => color.array()));
}

function encodeJpeg(bytes: Uint8Array, sizePx: number): Promise<Buffer> {
  return sharp(bytes, { limitInputPixels: MAX_INPUT_PIXEL_COUNT, failOn: 'error' })
    .autoOrient()
    .resize(sizePx, sizePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer();
}

/** Re-encodes `bytes`, which also removes metadata such as a photograph's location. */
export async function processImage(bytes: Uint8Array): Promise<ProcessedImage> {
  try {
    const { format } = await sharp(bytes).metadata();
    if (!ACCEPTED_FORMATS.has(format)) throw new Error(`${format} is not a raster format`);
    const fullJpeg = await encodeJpeg(bytes, FULL_SIZE_PX);
    const thumbnailJpeg = await encodeJpeg(fullJpeg, THUMBNAIL_SIZE_PX);
    return { fullJpeg, thumbnailJpeg, palette: await extractPalette(thumbnailJpeg) };
  } catch (cause) {
    const reason = cause instanceof Error ? cause.message : String(cause);
    throw new InvalidImageError(`The image could not be decoded: ${reason}`, { cause });
  }
}
