/** A field for a day or a time of day. Only that part of the Date that it reports has a meaning. */
export type MomentFieldProps = {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  earliest?: Date;
  latest?: Date;
  onChange: (value: Date) => void;
  /** What was typed is no value between the two limits. A phone's picker offers none such. */
  onInvalid?: () => void;
};
