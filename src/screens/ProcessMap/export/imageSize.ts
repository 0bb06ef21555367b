import type { Size } from '../flow/layout/types';

const MAX_PIXELS_PER_POINT = 3;
/** 64 MB as a bitmap. Android refuses to draw one above 100 MB. */
const MAX_PIXEL_COUNT = 16_000_000;
/** The largest texture of a phone's GPU. */
const MAX_SIDE_PIXELS = 16_384;

/** The size in pixels of the sharpest image of `page` that stays within the limits. */
export function getImageSize(page: Size): Size {
  const pixelsPerPoint = Math.min(
    MAX_PIXELS_PER_POINT,
    Math.sqrt(MAX_PIXEL_COUNT / (page.width * page.height)),
    MAX_SIDE_PIXELS / Math.max(page.width, page.height),
  );
  return {
    width: Math.floor(page.width * pixelsPerPoint),
    height: Math.floor(page.height * pixelsPerPoint),
  };
}
