import type { ReactNode } from 'react';
import { Modal } from 'react-native';

import type { PromptLayerProps } from './promptLayerProps';

/** In a browser, `Modal` keeps the keyboard's focus inside and closes on Escape. */
export function PromptLayer({ title, onCancel, children }: PromptLayerProps): ReactNode {
  return (
    <Modal transparent aria-label={title} onRequestClose={onCancel}>
      {children}
    </Modal>
  );
}
