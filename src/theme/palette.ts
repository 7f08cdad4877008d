export const palette = {
  page: '#FFFFFF',
  accent: '#52BAD7',
  /** The accent for text and lines on white. */
  accentInk: '#1C7590',
  wash: '#F5FBFD',
  hairline: '#DCF1F7',
  soft: '#B1E0ED',
  ink: '#1B2A30',
  mutedInk: '#566F79',
  field: '#F2F2F2',
  bar: '#F7F7F7',
  /** For icons only: too faint for text. */
  faint: '#9CA3AF',
  danger: '#B91C1C',
  dangerWash: '#FEF2F2',
  caution: '#8A5A00',
  cautionWash: '#FFF8E6',
  dim: 'rgba(15, 23, 28, 0.5)',
  desk: '#E8E4EC',
} as const;

export type PaletteColor = keyof typeof palette;
