import { usePathname } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { PromptContext, type Prompt } from '../../hooks/usePrompts';
import { shared } from '../../theme/shared';
import { PromptCard } from './PromptCard';
import { PromptLayer } from './PromptLayer';

type PromptProviderProps = { children: ReactNode };
type Pending = { prompt: Prompt; resolve: (choice: number | null) => void };

/** The app's dialogs and sheets, one at a time. `Alert` does nothing in a browser. */
export function PromptProvider({ children }: PromptProviderProps): ReactNode {
  const pathname = usePathname();
  const [queue, setQueue] = useState<Pending[]>([]);
  const open = queue.at(0);

  const show = useCallback(
    (prompt: Prompt) =>
      new Promise<number | null>((resolve) => setQueue((earlier) => [...earlier, { prompt, resolve }])),
    [],
  );

  function answer(pending: Pending, choice: number | null): void {
    setQueue((all) => all.filter((each) => each !== pending));
    pending.resolve(choice);
  }

  const cancelScreenPrompts = useEffectEvent(() => {
    for (const pending of queue.filter(({ prompt }) => !prompt.appWide)) {
      answer(pending, null);
    }
  });
  useEffect(() => () => cancelScreenPrompts(), [pathname]);

  return (
    <PromptContext value={show}>
      <View style={shared.fill}>
        <View aria-hidden={Boolean(open)} collapsable={false} style={shared.fill}>
          {children}
        </View>
        {open && (
          <PromptLayer title={open.prompt.title} onCancel={() => answer(open, null)}>
            <PromptCard prompt={open.prompt} onAnswer={(choice) => answer(open, choice)} />
          </PromptLayer>
        )}
      </View>
    </PromptContext>
  );
}
