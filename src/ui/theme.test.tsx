import { MEMBER_COLORS } from '../domain/members/memberColors';
import { getAvatarColors } from './avatarColors';
import { DARK_THEME, LIGHT_THEME } from './theme';
import { TONE_COLORS } from './tones';

function getLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function hasLowContrast({ foreground, background }): boolean {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) < 4.5;
}

const TEXT_PAIRS = [
  ...['text', 'textSecondary', 'accent', 'danger', 'success'].flatMap((foreground) =>
    ['background', 'surface'].map((background) => ({ foreground, background })),
  ),
  ...['onToast', 'toastAccent'].map((foreground) => ({ foreground, background: 'toast' })),
  { foreground: 'onAccent', background: 'accent' },
  ...Object.values(TONE_COLORS),
];

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('%s theme', (_name, theme) => {
  test('text reaches a contrast of 4.5 on its backgrounds', () => {
    const pairs = TEXT_PAIRS.map(({ foreground, background }) => ({
      foreground: theme.colors[foreground],
      background: theme.colors[background],
    }));
    expect(pairs.filter(hasLowContrast)).toEqual([]);
  });

  test('the initial reaches a contrast of 4.5 on every avatar', () => {
    expect(
      MEMBER_COLORS.map((color) => getAvatarColors(color, theme)).filter(hasLowContrast),
    ).toEqual([]);
  });
});
