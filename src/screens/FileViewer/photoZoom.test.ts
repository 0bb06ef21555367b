import { clampZoom, FITTED_ZOOM, scaleZoom } from './photoZoom';

// The fitted photo is 400 by 200.
const BOUNDS = { viewport: { width: 400, height: 600 }, aspectRatio: 2 };
const CENTER = { x: 200, y: 300 };

test('the point under the fingers stays in place', () => {
  expect(scaleZoom(FITTED_ZOOM, 2, { x: 300, y: 300 }, BOUNDS).x).toBe(-100);
});

test.each([
  [0.2, 1],
  [50, 6],
])('a pinch to scale %d stops at %d', (targetScale, expectedScale) => {
  expect(scaleZoom(FITTED_ZOOM, targetScale, CENTER, BOUNDS).scale).toBe(expectedScale);
});

test('a pan stops at the photo’s edge, and has no effect on an axis where the photo fits', () => {
  expect(clampZoom({ scale: 2, x: 900, y: 900 }, BOUNDS)).toEqual({ scale: 2, x: 200, y: 0 });
});
