import * as z from 'zod/mini';

export const AI_PROVIDER_IDS = ['gemini', 'claude'] as const;
export type AiProviderId = (typeof AI_PROVIDER_IDS)[number];

const aiProviderSettingsSchema = z.object({
  hasConsent: z.boolean(),
  /** Null uses the adapter's default model. */
  model: z.nullable(z.string()),
});

export const settingsSchema = z.object({
  aiProviderId: z.enum(AI_PROVIDER_IDS),
  aiProviders: z.record(z.enum(AI_PROVIDER_IDS), aiProviderSettingsSchema),
  notifyStart: z.boolean(),
  notifySchedule: z.boolean(),
  notifyComments: z.boolean(),
  lastBackupAt: z.nullable(z.number()),
  /** The member name last chosen in "My steps". */
  ownMemberName: z.nullable(z.string()),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  aiProviderId: 'gemini',
  aiProviders: {
    gemini: { hasConsent: false, model: null },
    claude: { hasConsent: false, model: null },
  },
  notifyStart: true,
  notifySchedule: true,
  notifyComments: true,
  lastBackupAt: null,
  ownMemberName: null,
};
