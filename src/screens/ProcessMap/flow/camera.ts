import type { Rect, Size } from './layout/types';

/** A diagram point `p` appears in the viewport at `p * scale + (x, y)`. */
export interface Camera {
  x: number;
  y: number;
  scale: number;
}

/** The sizes that limit a camera. */
export interface CameraBounds {
  content: Size;
  viewport: Size;
}

export const MAX_SCALE = 2.5;
/** A node is a 44-point touch target from here. Below it, a tap zooms in. */
export const MIN_PRESSABLE_SCALE = 0.55;
const VIEWPORT_PADDING = 12;
/** Node titles are 9 points tall here. */
const MIN_LEGIBLE_SCALE = 0.7;
/** The share of the viewport that is drawn beyond each of its edges. */
const OVERSCAN = 0.3;

function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** The scale at which the whole diagram is visible, up to 100%. */
export function getFitScale({ content, viewport }: CameraBounds): number {
  'worklet';
  return Math.min(
    1,
    (viewport.width - 2 * VIEWPORT_PADDING) / content.width,
    (viewport.height - 2 * VIEWPORT_PADDING) / content.height,
  );
}

/** The range of one camera offset. Content that is smaller than the viewport is centred. */
export function getOffsetRange(scaledLength: number, viewportLength: number): [number, number] {
  'worklet';
  const centeredOffset = (viewportLength - scaledLength) / 2;
  if (centeredOffset >= VIEWPORT_PADDING) return [centeredOffset, centeredOffset];
  return [viewportLength - scaledLength - VIEWPORT_PADDING, VIEWPORT_PADDING];
}

export function clampCamera({ x, y, scale }: Camera, { content, viewport }: CameraBounds): Camera {
  'worklet';
  const [minX, maxX] = getOffsetRange(content.width * scale, viewport.width);
  const [minY, maxY] = getOffsetRange(content.height * scale, viewport.height);
  return { x: clamp(x, minX, maxX), y: clamp(y, minY, maxY), scale };
}

/** Zooms to `targetScale`, and keeps the diagram point under the viewport point `focus` in place. */
export function zoomCamera(
  camera: Camera,
  targetScale: number,
  focus: { x: number; y: number },
  bounds: CameraBounds,
): Camera {
  'worklet';
  const scale = clamp(targetScale, getFitScale(bounds), MAX_SCALE);
  const factor = scale / camera.scale;
  const x = focus.x - (focus.x - camera.x) * factor;
  const y = focus.y - (focus.y - camera.y) * factor;
  return clampCamera({ x, y, scale }, bounds);
}

export function centerCamera(target: Rect, scale: number, bounds: CameraBounds): Camera {
  const x = bounds.viewport.width / 2 - (target.x + target.width / 2) * scale;
  const y = bounds.viewport.height / 2 - (target.y + target.height / 2) * scale;
  return clampCamera({ x, y, scale }, bounds);
}

/** The whole diagram if it is legible that way; otherwise a legible zoom on `target`. */
export function getInitialCamera(target: Rect, bounds: CameraBounds, fontScale: number): Camera {
  const fitScale = getFitScale(bounds);
  const minScale = Math.min(MAX_SCALE, MIN_LEGIBLE_SCALE * fontScale);
  if (fitScale >= minScale) return centerCamera(target, fitScale, bounds);
  const widthScale = getFitScale({ ...bounds, content: { ...bounds.content, height: 1 } });
  const scale = widthScale >= minScale ? widthScale : Math.min(MAX_SCALE, 1.2 * minScale);
  return centerCamera(target, scale, bounds);
}

/** The part of the diagram to draw. It bounds the size of the bitmap behind the Svg view. */
export function getDrawnRegion({ x, y, scale }: Camera, viewport: Size): Rect {
  return {
    x: (-x - OVERSCAN * viewport.width) / scale,
    y: (-y - OVERSCAN * viewport.height) / scale,
    width: Math.round((1 + 2 * OVERSCAN) * viewport.width) / scale,
    height: Math.round((1 + 2 * OVERSCAN) * viewport.height) / scale,
  };
}

/** Whether the drawing made for `drawn` is about to look blurred or cut off through `camera`. */
export function isDrawingStale(camera: Camera, drawn: Camera, viewport: Size): boolean {
  'worklet';
  const factor = camera.scale / drawn.scale;
  if (factor < 0.8 || factor > 1.5) return true;
  const driftX = camera.x - drawn.x * factor + ((factor - 1) * viewport.width) / 2;
  const driftY = camera.y - drawn.y * factor + ((factor - 1) * viewport.height) / 2;
  return (
    Math.abs(driftX) > (OVERSCAN / 2) * viewport.width ||
    Math.abs(driftY) > (OVERSCAN / 2) * viewport.height
  );
}

export function doRectsIntersect(first: Rect, second: Rect): boolean {
  return (
    first.x <= second.x + second.width &&
    second.x <= first.x + first.width &&
    first.y <= second.y + second.height &&
    second.y <= first.y + first.height
  );
}
