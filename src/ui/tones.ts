import type { ColorName } from './theme';

export const TONE_COLORS = {
  neutral: { background: 'fill', foreground: 'textSecondary' },
  accent: { background: 'accentSubtle', foreground: 'accent' },
  danger: { background: 'dangerSubtle', foreground: 'danger' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;
