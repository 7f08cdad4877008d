import { createContext, useContext, useEffect, useMemo, useRef } from 'react';

import { useTexts } from './useTexts';

export type Option = { label: string; selected?: boolean; danger?: boolean };

export type Prompt = {
  look: 'dialog' | 'sheet';
  title: string;
  message?: string;
  options: Option[];
  dismiss: string;
  /** It belongs to no screen, and stays when the route changes. */
  appWide?: boolean;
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

export function usePrompts({ appWide }: Pick<Prompt, 'appWide'> = {}): Prompts {
  const show = useContext(PromptContext);
  const { t } = useTexts();
  const gone = useRef(false);

  useEffect(() => {
    gone.current = false;
    return () => {
      gone.current = true;
    };
  }, []);

  return useMemo(() => {
    /** A screen that was left may still report a failure, but asks nothing more. */
    async function ask(question: Omit<Prompt, 'dismiss'>): Promise<number | null> {
      return gone.current ? null : show({ ...question, dismiss: t('common.cancel'), appWide });
    }

    return {
      async tell(title, message) {
        await show({ look: 'dialog', title, message, options: [], dismiss: t('common.ok'), appWide });
      },

      async confirm(title, message, action) {
        return (await ask({ look: 'dialog', title, message, options: [action] })) !== null;
      },

      async choose(title, values, label, current) {
        const options = values.map((value) => ({ label: label(value), selected: value === current }));
        const index = await ask({ look: 'sheet', title, options });
        return index === null ? null : values[index];
      },
    };
  }, [appWide, show, t]);
}
