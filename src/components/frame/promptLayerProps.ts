import type { ReactNode } from 'react';

export type PromptLayerProps = { title: string; onCancel: () => void; children: ReactNode };
