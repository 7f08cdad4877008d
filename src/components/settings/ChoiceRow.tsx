import type { ReactNode } from 'react';

import { useAction } from '../../hooks/useAction';
import { usePrompts } from '../../hooks/usePrompts';
import type { IconName } from '../Icon';
import { MenuRow } from '../MenuRow';

type ChoiceRowProps<T> = {
  icon: IconName;
  title: string;
  /** Shown in place of the current value's label. */
  note?: string;
  values: readonly T[];
  current: T;
  label: (value: T) => string;
  onChange: (value: T) => void;
};

/** A setting whose value is chosen from a sheet. */
export function ChoiceRow<T>({
  icon,
  title,
  note,
  values,
  current,
  label,
  onChange,
}: ChoiceRowProps<T>): ReactNode {
  const { choose } = usePrompts();
  const run = useAction();

  async function ask(): Promise<void> {
    const value = await choose(title, values, label, current);

    if (value !== null) {
      onChange(value);
    }
  }

  return <MenuRow icon={icon} label={title} note={note ?? label(current)} onPress={() => run(ask)} />;
}
