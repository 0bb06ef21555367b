import { wrapText } from './wrapText';

test.each([
  ['Shoot', ['Shoot']],
  ['Design thumbnail', ['Design', 'thumbnail']],
  ['Record voice-over', ['Record voice-', 'over']],
  ['Install the kitchen cabinets today', ['Install the', 'kitchen cabi…']],
  ['주방수납장설치하기', ['주방수납장설치', '하기']],
  ['👩‍🔧'.repeat(7), ['👩‍🔧'.repeat(5), '👩‍🔧'.repeat(2)]],
])('"%s" wraps as %j in two lines of 94 points', (text, lines) => {
  expect(wrapText(text, 13, 94, 2)).toEqual(lines);
});
