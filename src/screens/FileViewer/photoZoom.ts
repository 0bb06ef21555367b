export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` offset the photo's centre from the viewport's. Scale 1 fits the whole photo. */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export interface ZoomBounds {
  viewport: Size;
  /** The photo's width divided by its height. */
  aspectRatio: number;
}

export const FITTED_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

const MAX_SCALE = 6;

function clampOffset(offset: number, photoLength: number, viewportLength: number): number {
  'worklet';
  const maxOffset = Math.max(0, (photoLength - viewportLength) / 2);
  return Math.min(maxOffset, Math.max(-maxOffset, offset));
}

/** Keeps the photo's edges outside the viewport, and centres it on an axis where it fits. */
export function clampZoom({ scale, x, y }: Zoom, { viewport, aspectRatio }: ZoomBounds): Zoom {
  'worklet';
  const photoWidth = Math.min(viewport.width, viewport.height * aspectRatio) * scale;
  return {
    scale,
    x: clampOffset(x, photoWidth, viewport.width),
    y: clampOffset(y, photoWidth / aspectRatio, viewport.height),
  };
}

/** Zooms to `targetScale` around `focus`, which is relative to the viewport's top left corner. */
export function scaleZoom(
  zoom: Zoom,
  targetScale: number,
  focus: { x: number; y: number },
  bounds: ZoomBounds,
): Zoom {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, targetScale));
  const factor = scale / zoom.scale;
  const focusX = focus.x - bounds.viewport.width / 2;
  const focusY = focus.y - bounds.viewport.height / 2;
  const x = focusX - (focusX - zoom.x) * factor;
  const y = focusY - (focusY - zoom.y) * factor;
  return clampZoom({ scale, x, y }, bounds);
}
