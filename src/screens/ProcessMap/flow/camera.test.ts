import {
  clampCamera,
  getDrawnRegion,
  getInitialCamera,
  isDrawingStale,
  zoomCamera,
} from './camera';

const viewport = { width: 400, height: 600 };
const smallBounds = { viewport, content: { width: 200, height: 300 } };
const largeBounds = { viewport, content: { width: 4000, height: 6000 } };
const target = { x: 1950, y: 2960, width: 100, height: 80 };
const camera = { x: -1000, y: -1000, scale: 1 };

test('a small diagram opens centred at 100%', () => {
  expect(getInitialCamera(target, smallBounds, 1)).toEqual({ x: 100, y: 150, scale: 1 });
});

test('a large diagram opens on the target at a legible zoom', () => {
  const { x, y, scale } = getInitialCamera(target, largeBounds, 1);

  expect([x + 2000 * scale, y + 3000 * scale, scale]).toEqual([200, 300, 0.84]);
});

test('large text raises the initial zoom', () => {
  expect(getInitialCamera(target, smallBounds, 2).scale).toBeGreaterThan(1.5);
});

test('zooming keeps the point under the focus in place', () => {
  const zoomed = zoomCamera(camera, 2, { x: 100, y: 200 }, largeBounds);

  expect(zoomed).toEqual({ x: -2100, y: -2200, scale: 2 });
});

test('zooming out stops when the whole diagram is visible', () => {
  expect(zoomCamera(camera, 0.001, { x: 0, y: 0 }, largeBounds).scale).toBe(376 / 4000);
});

test('panning stops at the edge of the diagram', () => {
  expect(clampCamera({ x: 500, y: -9000, scale: 1 }, largeBounds)).toEqual({
    x: 12,
    y: -5412,
    scale: 1,
  });
});

test.each([0.05, 1, 2.5])('the drawn bitmap has the same size at scale %d', (scale) => {
  const region = getDrawnRegion({ ...camera, scale }, viewport);

  expect([region.width * scale, region.height * scale]).toEqual([640, 960]);
});

test.each([
  [20, false],
  [100, true],
])('after a pan of %d points, the drawing is stale: %s', (distance, isStale) => {
  expect(isDrawingStale({ ...camera, x: camera.x + distance }, camera, viewport)).toBe(isStale);
});
