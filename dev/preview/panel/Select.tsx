import type { ReactNode } from 'react';

interface SelectProps<Value> {
  label: string;
  values: readonly Value[];
  value: Value;
  getLabel?: (value: Value) => string;
  onChange: (value: Value) => void;
}

export function Select<Value extends string>({
  label,
  values,
  value,
  getLabel = String,
  onChange,
}: SelectProps<Value>): ReactNode {
  return (
    <label>
      {label}
      <select value={value} onChange={event => onChange(values[event.target.selectedIndex])}>
        {values.map(option => (
          <option key={option} value={option}>
            {getLabel(option)}
          </option>
        ))}
      </select>
    </label>
  );
}
