import * as z from 'zod';

export const LANGUAGES = ['en', 'de', 'es', 'it', 'pl', 'pt-BR'] as const;
export type Language = (typeof LANGUAGES)[number];

export const REMINDERS = ['off', 'daily', 'weekly', 'monthly'] as const;
export type Reminder = (typeof REMINDERS)[number];

export const DEFAULT_WINDOW_DAYS = 30;

export const settingsSchema = z.object({
  language: z.enum(LANGUAGES),
  reminder: z.enum(REMINDERS),
  reminderTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  /** When the frequency was chosen. It gives a weekly or monthly reminder its day. */
  reminderChosenAt: z
    .int()
    .min(0)
    .max(2 ** 32),
  fuWindowDays: z.int().min(1).max(3650),
});

export type Settings = z.infer<typeof settingsSchema>;

export function defaultSettings(language: Language): Settings {
  return {
    language,
    reminder: 'off',
    reminderTime: '18:00',
    reminderChosenAt: 0,
    fuWindowDays: DEFAULT_WINDOW_DAYS,
  };
}

/** The first of the phone's languages that the app speaks. */
export function chooseLanguage(phoneLanguages: (string | null)[]): Language {
  const spoken = phoneLanguages.map((code) => LANGUAGES.find((language) => language.split('-')[0] === code));
  return spoken.find(Boolean) ?? 'en';
}
