export interface Choice<Value> {
  value: Value;
  label: string;
}

/** The props of every control that selects one of several values. */
export interface ChoiceProps<Value> {
  choices: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}
