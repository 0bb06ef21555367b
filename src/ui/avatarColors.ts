import type { Theme } from './theme';

function parseChannels(hexColor: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
}

function mixColors(fromHex: string, toHex: string, fraction: number): string {
  const targetChannels = parseChannels(toHex);
  const hexChannels = parseChannels(fromHex).map((channel, index) => {
    const mixed = channel + ((targetChannels[index] ?? channel) - channel) * fraction;
    return Math.round(mixed).toString(16).padStart(2, '0');
  });
  return `#${hexChannels.join('')}`;
}

/** A tint of `hexColor`, and a shade of it that is legible on that tint. */
export function getAvatarColors(hexColor: string, { isDark, colors }: Theme) {
  return {
    background: mixColors(hexColor, colors.surface, isDark ? 0.72 : 0.82),
    foreground: isDark ? mixColors(hexColor, '#FFFFFF', 0.6) : mixColors(hexColor, '#000000', 0.45),
  };
}
