/** Keeps a till's print legible, at a few hundred kilobytes a photo. */
const LONGEST_SIDE = 2000;

/** Out of 100. */
export const JPEG_QUALITY = 70;

interface Size {
  width: number;
  height: number;
}

/** The size that a photo is kept at: the same shape, and never enlarged. */
export function keptSize({ width, height }: Size): Size {
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
