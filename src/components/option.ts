export type OptionValue = string | number | null;

/** One choice of a filter, segmented control, choice grid or select field. */
export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
}
