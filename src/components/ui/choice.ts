/** What every one-of-several control takes. */
export interface ChoiceProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export const radioGroupProps = (label: string) => ({ role: 'radiogroup', 'aria-label': label }) as const;

/** Pressing the chosen option again changes nothing. */
export const radioProps = (chosen: boolean, choose: () => void) =>
  ({ role: 'radio', 'aria-checked': chosen, onPress: () => chosen || choose() }) as const;
