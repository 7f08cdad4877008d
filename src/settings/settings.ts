import * as z from 'zod';

export const LANGUAGES = ['en', 'de', 'es', 'it', 'pl', 'pt-BR'] as const;
export type Language = (typeof LANGUAGES)[number];

export const REMINDERS = ['off', 'daily', 'weekly', 'monthly'] as const;
export type Reminder = (typeof REMINDERS)[number];

export const DEFAULT_WINDOW_DAYS = 30;

/** Each setting but the language has a default, which fills its place in older databases and backups. */
export const settingsSchema = z.object({
  language: z.enum(LANGUAGES),
  reminder: z.enum(REMINDERS).default('off'),
  reminderTime: z
    .string()
    .regex(/^([01]\d|2[0-3]):[0-5]\d$/)
    .default('18:00'),
  /** When the frequency was chosen. It gives a weekly or monthly reminder its day. */
  reminderChosenAt: z
    .int()
    .min(0)
    .max(2 ** 32)
    .default(0),
  fuWindowDays: z.int().min(1).max(3650).default(DEFAULT_WINDOW_DAYS),
});

export type Settings = z.infer<typeof settingsSchema>;

export function defaultSettings(language: Language): Settings {
  return settingsSchema.parse({ language });
}

/** The first of the phone's languages that the app speaks. */
export function chooseLanguage(phoneLanguages: (string | null)[]): Language {
  const spoken = phoneLanguages.map((code) => LANGUAGES.find((language) => language.split('-')[0] === code));
  return spoken.find(Boolean) ?? 'en';
}
