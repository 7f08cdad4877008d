import dayjs from 'dayjs';
import { useState, type ChangeEvent, type CSSProperties, type FocusEvent, type ReactNode } from 'react';

import { palette } from '../theme/palette';
import { TAP_TARGET } from '../theme/shared';
import { typeStyles } from '../theme/type';
import type { MomentFieldProps } from './momentFieldProps';

export function MomentField({
  mode,
  label,
  value,
  earliest,
  latest,
  onChange,
  onInvalid,
}: MomentFieldProps): ReactNode {
  // While it is typed, a date passes through values that are empty or out of range.
  const [draft, setDraft] = useState<string | null>(null);
  const asText = (date: Date): string => dayjs(date).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm');

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    setDraft(target.value);

    if (target.validity.valid) {
      onChange(new Date(mode === 'date' ? `${target.value}T12:00` : `2000-01-01T${target.value}`));
    } else {
      onInvalid?.();
    }
  }

  /** What has been reported as invalid stays in view beside its error. */
  function handleBlur({ target }: FocusEvent<HTMLInputElement>): void {
    if (target.validity.valid || !onInvalid) {
      setDraft(null);
    }
  }

  return (
    <input
      type={mode}
      required
      aria-label={label}
      value={draft ?? asText(value)}
      min={earliest && asText(earliest)}
      max={latest && asText(latest)}
      onChange={handleChange}
      onBlur={handleBlur}
      style={style}
    />
  );
}

const style: CSSProperties = {
  minHeight: TAP_TARGET,
  padding: '0 12px',
  border: 'none',
  borderRadius: 12,
  backgroundColor: palette.field,
  color: palette.ink,
  fontFamily: typeStyles.row.fontFamily,
  fontSize: 16,
};
