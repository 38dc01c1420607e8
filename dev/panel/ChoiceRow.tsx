import type { ReactElement } from 'react';
import SegmentedControl from '../../src/components/common/SegmentedControl';
import SettingsRow from '../../src/components/common/SettingsRow';

interface ChoiceRowProps<Value> {
  label: string;
  options: readonly (readonly [label: string, value: Value])[];
  value: Value;
  onValueChange: (value: Value) => void;
  columnCount?: number;
}

export default function ChoiceRow<const Value>({
  label,
  options,
  value,
  onValueChange,
  columnCount,
}: ChoiceRowProps<Value>): ReactElement {
  return (
    <SettingsRow label={label}>
      <SegmentedControl
        accessibilityLabel={label}
        columnCount={columnCount}
        options={options.map(([optionLabel], index) => ({
          label: optionLabel,
          value: String(index),
        }))}
        value={String(options.findIndex(([, optionValue]) => optionValue === value))}
        onValueChange={(index) => onValueChange(options[Number(index)][1])}
      />
    </SettingsRow>
  );
}
