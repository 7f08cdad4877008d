import { createContext, useContext, useMemo } from 'react';

import { useTexts } from './useTexts';

export type Option = { label: string; selected?: boolean; danger?: boolean };

export type Prompt = {
  look: 'dialog' | 'sheet';
  title: string;
  message?: string;
  options: Option[];
  dismiss: string;
};

/** Shows a prompt, and resolves to the index of the chosen option, or null. */
export const PromptContext = createContext<(prompt: Prompt) => Promise<number | null>>(() =>
  Promise.reject(new Error('usePrompts needs a PromptProvider.')),
);

type Prompts = {
  tell(title: string, message: string): Promise<void>;
  confirm(title: string, message: string, action: Option): Promise<boolean>;
  choose<T>(title: string, values: readonly T[], label: (value: T) => string, current?: T): Promise<T | null>;
};

export function usePrompts(): Prompts {
  const ask = useContext(PromptContext);
  const { t } = useTexts();
  return useMemo(
    () => ({
      tell: async (title, message) =>
        void (await ask({ look: 'dialog', title, message, options: [], dismiss: t('common.ok') })),
      confirm: async (title, message, action) =>
        (await ask({ look: 'dialog', title, message, options: [action], dismiss: t('common.cancel') })) === 0,
      async choose(title, values, label, current) {
        const options = values.map((value) => ({ label: label(value), selected: value === current }));
        const index = await ask({ look: 'sheet', title, options, dismiss: t('common.cancel') });
        return index === null ? null : values[index];
      },
    }),
    [ask, t],
  );
}
