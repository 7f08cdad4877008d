import { useCallback, useRef, useState, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';

import { PromptContext, type Prompt } from '../../hooks/usePrompts';
import { createQueue } from '../../utils/queue';
import { PromptCard } from './PromptCard';

type PromptProviderProps = { children: ReactNode };
type Open = { prompt: Prompt; resolve: (choice: number | null) => void };

/** The app's dialogs and sheets, one at a time. `Alert` does nothing in a browser. */
export function PromptProvider({ children }: PromptProviderProps): ReactNode {
  const [inTurn] = useState(createQueue);
  const [open, setOpen] = useState<Open | null>(null);
  const [visible, setVisible] = useState(false);
  const choice = useRef<number | null>(null);

  const ask = useCallback(
    (prompt: Prompt) =>
      inTurn(
        () =>
          new Promise<number | null>((resolve) => {
            setOpen({ prompt, resolve });
            setVisible(true);
          }),
      ),
    [inTurn],
  );

  function answer(index: number | null): void {
    choice.current = index;
    setVisible(false);

    // iOS cannot present the share sheet or another prompt until this one has gone.
    if (Platform.OS !== 'ios') {
      open?.resolve(index);
    }
  }

  return (
    <PromptContext value={ask}>
      {children}
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        visible={visible}
        aria-label={open?.prompt.title}
        onRequestClose={() => answer(null)}
        onDismiss={Platform.OS === 'ios' ? () => open?.resolve(choice.current) : undefined}
      >
        {open && <PromptCard prompt={open.prompt} onAnswer={answer} />}
      </Modal>
    </PromptContext>
  );
}
