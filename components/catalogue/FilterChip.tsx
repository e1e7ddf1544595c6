import { type ReactNode, useState } from 'react';

import { Chip, ChipGroup, ModalSheet } from '@/components/ui';

interface Props<Value> {
  name: string;
  values: readonly Value[];
  selectedValue: Value | undefined;
  formatValue: (value: Value) => string;
  onChange: (value: Value | undefined) => void;
}

export function FilterChip<Value>({
  name,
  values,
  selectedValue,
  formatValue,
  onChange,
}: Props<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  if (selectedValue !== undefined) {
    const label = formatValue(selectedValue);
    return (
      <Chip
        isSelected
        label={label}
        aria-label={`Remove filter: ${label}`}
        trailingIcon="xmark"
        onPress={() => onChange(undefined)}
      />
    );
  }
  if (values.length === 0) return null;
  return (
    <>
      <Chip label={name} trailingIcon="caret-down" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ModalSheet title={name} onClose={() => setIsOpen(false)}>
          <ChipGroup
            label={name}
            choices={values.map((value) => ({ value, label: formatValue(value) }))}
            value={selectedValue}
            onChange={(value) => {
              setIsOpen(false);
              onChange(value);
            }}
          />
        </ModalSheet>
      )}
    </>
  );
}
