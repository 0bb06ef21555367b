import { getImageSize } from './imageSize';

test('a small page has three pixels a point', () => {
  expect(getImageSize({ width: 400, height: 700 })).toEqual({ width: 1200, height: 2100 });
});

test('a large page is limited to 16 megapixels', () => {
  expect(getImageSize({ width: 8000, height: 8000 })).toEqual({ width: 4000, height: 4000 });
});

test('a long page is limited to 16,384 pixels a side', () => {
  expect(getImageSize({ width: 400, height: 32_768 })).toEqual({ width: 200, height: 16_384 });
});
